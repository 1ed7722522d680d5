import { fireEvent, screen } from 'expo-router/testing-library';

import { ErrorReply, NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { buildPerson, getButton, ORDER_ID } from '@test/formation';
import {
  AGENT_ORDER_PATH,
  announceOrderUpdate,
  buildAgentOrder,
  renderAsAgent,
} from '@test/orders';
import { pressButton } from '@test/press-button';

const GET_ORDER = `GET ${AGENT_ORDER_PATH}`;
const GET_PHOTOS = `GET ${AGENT_ORDER_PATH}/people/sam/photos`;
const DECIDE_IDENTITY = `POST ${AGENT_ORDER_PATH}/people/sam/decision`;
const REQUEST_CHANGES = `POST ${AGENT_ORDER_PATH}/request-changes`;

const verifiedOrder = buildAgentOrder({
  people: [buildPerson({ id_status: 'verified', version: 2 })],
  allowed_actions: ['decide_identity', 'request_changes', 'mark_filed'],
});

function buildPhotoLinks(signature = 'first') {
  return {
    version: 1,
    id_document_url: `https://files.duly.test/id.jpg?${signature}`,
    selfie_url: `https://files.duly.test/selfie.jpg?${signature}`,
  };
}

function renderDetail(order = buildAgentOrder(), routes: FakeRoutes = {}) {
  return renderAsAgent(`/agent/${ORDER_ID}`, {
    [GET_ORDER]: order,
    [GET_PHOTOS]: buildPhotoLinks(),
    ...routes,
  });
}

function loadPhotos() {
  for (const photo of screen.getAllByTestId('identity-photo')) {
    fireEvent(photo, 'load', { nativeEvent: {} });
  }
}

function typeReason(text: string) {
  fireEvent.changeText(screen.getByLabelText('Reason'), text);
}

describe('photos', () => {
  it('are not cached', async () => {
    await renderDetail();

    const policies = screen.getAllByTestId('identity-photo').map(({ props }) => props.cachePolicy);
    expect(policies).toEqual(['none', 'none']);
  });

  it('of a verified person are requested only when the card is opened', async () => {
    const { api } = await renderDetail(verifiedOrder);
    expect(api.getRequests(GET_PHOTOS)).toHaveLength(0);

    await pressButton(/Sam Okafor/);

    expect(api.getRequests(GET_PHOTOS)).toHaveLength(1);
  });

  it('are not requested again by a live update', async () => {
    const { api } = await renderDetail();

    await announceOrderUpdate();

    expect(api.getRequests(GET_PHOTOS)).toHaveLength(1);
  });

  it('zoom from a new link, since the first may have expired', async () => {
    const { api } = await renderDetail();
    const newLinks = buildPhotoLinks('second');
    api.routes[GET_PHOTOS] = newLinks;

    await pressButton('Zoom in on Selfie of Sam Okafor');

    const image = screen.getAllByLabelText('Selfie of Sam Okafor').at(-1)!;
    expect(image.props.source).toMatchObject([{ uri: newLinks.selfie_url }]);
  });

  it('load on Retry after a failure', async () => {
    const { api } = await renderDetail(buildAgentOrder(), { [GET_PHOTOS]: NO_CONNECTION });
    api.routes[GET_PHOTOS] = buildPhotoLinks();

    await pressButton('Retry');

    expect(screen.getAllByTestId('identity-photo')).toHaveLength(2);
  });
});

describe('decisions', () => {
  it('enables Approve for a director once both photos are on screen', async () => {
    await renderDetail();
    expect(getButton('Approve Sam Okafor')).toBeDisabled();

    loadPhotos();

    expect(getButton('Approve Sam Okafor')).toBeEnabled();
  });

  it('approves a shareholder on their details', async () => {
    const order = buildAgentOrder({ people: [buildPerson({ roles: ['shareholder'] })] });
    const { api } = await renderDetail(order, { [DECIDE_IDENTITY]: verifiedOrder });

    await pressButton('Approve Sam Okafor');

    expect(api.getRequests(DECIDE_IDENTITY)[0].body).toEqual({ version: 1, id_status: 'verified' });
  });

  it('shows a conflict with the decision that came first', async () => {
    const message = 'An agent has already made a decision on Sam Okafor.';
    const { api } = await renderDetail(buildAgentOrder(), {
      [DECIDE_IDENTITY]: new ErrorReply(409, 'stale_version', message),
    });
    loadPhotos();
    api.routes[GET_ORDER] = verifiedOrder;

    await pressButton('Approve Sam Okafor');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 verified')).toBeOnTheScreen();
  });

  it('rejects the version that was on screen when the sheet opened', async () => {
    const { api } = await renderDetail();
    await pressButton('Reject Sam Okafor');
    api.routes[GET_ORDER] = verifiedOrder;
    await announceOrderUpdate();

    typeReason('Expired.');
    await pressButton('Reject');

    expect(api.getRequests(DECIDE_IDENTITY)[0].body).toEqual({
      version: 1,
      id_status: 'failed',
      reason: 'Expired.',
    });
  });
});

describe('order actions', () => {
  it('needs a reason to request changes', async () => {
    await renderDetail();

    await pressButton('Request changes');
    typeReason('  ');

    expect(getButton('Send to founder')).toBeDisabled();
  });

  it('keeps the reason when sending fails', async () => {
    await renderDetail(buildAgentOrder(), { [REQUEST_CHANGES]: NO_CONNECTION });

    await pressButton('Request changes');
    typeReason('Use a street address.');
    await pressButton('Send to founder');

    expect(screen.getByText(/Can't reach Duly/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Use a street address.');
  });

  it('offers a way back instead of a retry after a conflict', async () => {
    await renderDetail(buildAgentOrder(), {
      [REQUEST_CHANGES]: new ErrorReply(409, 'stale_version', 'This application has changed.'),
    });

    await pressButton('Request changes');
    typeReason('Use a street address.');
    await pressButton('Send to founder');

    expect(getButton('Back to the application')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send to founder' })).toBeNull();
  });

  it('disables Mark as filed while a person is not verified', async () => {
    await renderDetail();

    expect(getButton('Mark as filed')).toBeDisabled();
  });

  it('says why marking as filed was refused', async () => {
    const message = "This application was cancelled, so it can't be marked as filed.";
    await renderDetail(verifiedOrder, {
      [`POST ${AGENT_ORDER_PATH}/mark-filed`]: new ErrorReply(409, 'invalid_transition', message),
    });

    await pressButton('Mark as filed');
    await pressButton('Yes, it’s filed');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
