import { fireEvent, screen } from 'expo-router/testing-library';

import type { Order } from '@/api/generated';
import { ErrorReply, NO_CONNECTION, type FakeRoutes } from '@test/fake-api';
import { buildOrder, buildPayment, buildPerson, ORDER_ID, ORDER_PATH } from '@test/formation';
import { announceOrderUpdate, buildPaidOrder, buildTimeline } from '@test/orders';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { DOWNLOADED_PDF_URI } from '@test/services/documents';
import { buildUser } from '@test/session';

const GET_ORDER = `GET ${ORDER_PATH}`;
const CANCEL_ORDER = `POST ${ORDER_PATH}/cancel`;

const changesRequestedOrder = buildPaidOrder({
  state: 'changes_requested',
  timeline: buildTimeline(['paid', 'changes_requested'], 'Retake the passport photo.'),
  people: [buildPerson({ id_status: 'failed', id_failure_reason: 'The ID is cut off.' })],
});
const incorporatedOrder = buildPaidOrder({
  state: 'incorporated',
  company_number: '16904412',
  allowed_actions: ['view_certificate'],
  deadlines: [{ key: 'accounts', title: 'First accounts', description: '', due_on: '2028-10-10' }],
});

function buildCancelledOrder(refundedAt: string | null) {
  const refund = { status: refundedAt ? 'succeeded' : 'pending', refunded_at: refundedAt } as const;
  return buildPaidOrder({
    state: 'cancelled',
    allowed_actions: [],
    payment: buildPayment({ refund }),
  });
}

async function renderOrder(
  order: Order | ErrorReply,
  routes: FakeRoutes = {},
  services = createFakeServices(),
) {
  const app = await renderApp({
    url: ORDER_PATH,
    user: buildUser(),
    services,
    routes: { [GET_ORDER]: order, ...routes },
  });
  await advanceTime(100);
  return app;
}

describe('opening', () => {
  it('opens a draft in the wizard', async () => {
    const { view } = await renderOrder(buildOrder());

    expect(view.getPathname()).toBe(`${ORDER_PATH}/wizard`);
  });

  it('asks a signed-out user to sign in, without requesting the order', async () => {
    const { api } = await renderApp({ url: ORDER_PATH });

    expect(screen.getByText('Sign in to see your application')).toBeOnTheScreen();
    expect(api.getRequests(GET_ORDER)).toHaveLength(0);
  });

  it("says that another account's order is not found", async () => {
    await renderOrder(new ErrorReply(404, 'not_found', 'Not found.'));

    expect(screen.getByText('Application not found')).toBeOnTheScreen();
  });

  it('offers notifications for an order in progress', async () => {
    const services = createFakeServices();
    services.push.state.permission = 'requestable';

    await renderOrder(buildPaidOrder(), {}, services);

    expect(screen.getByText('Keep up with your application')).toBeOnTheScreen();
  });

  it('counts unread messages on the chat button', async () => {
    await renderOrder(buildPaidOrder(), {
      'GET /unread-counts': [{ order_id: ORDER_ID, unread_count: 2 }],
    });

    expect(screen.getByRole('button', { name: 'Chat · 2 new messages' })).toBeOnTheScreen();
  });

  it('keeps the order on screen when an update fails', async () => {
    const { api } = await renderOrder(buildPaidOrder());

    api.routes[GET_ORDER] = NO_CONNECTION;
    await announceOrderUpdate();

    expect(screen.getByText('Hartwell Pottery Ltd')).toBeOnTheScreen();
    expect(screen.getByText(/Couldn't update/)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it("shows the agent's request and identity failures as they arrive", async () => {
    const { api } = await renderOrder(buildPaidOrder());

    api.routes[GET_ORDER] = changesRequestedOrder;
    await announceOrderUpdate();

    expect(screen.getByText('Retake the passport photo.')).toBeOnTheScreen();
    expect(screen.getByText('Sam Okafor: The ID is cut off.')).toBeOnTheScreen();
  });

  it('opens the wizard from Make changes', async () => {
    const { view } = await renderOrder(changesRequestedOrder);

    await pressButton('Make changes');

    expect(view.getPathname()).toBe(`${ORDER_PATH}/wizard`);
  });

  it('stops asking for a personal code once it is saved', async () => {
    const savedOrder = buildPaidOrder({ people: [buildPerson({ has_personal_code: true })] });
    await renderOrder(buildPaidOrder(), {
      [`PUT ${ORDER_PATH}/people/sam/personal-code`]: savedOrder,
    });

    await pressButton('Add code for Sam Okafor');
    fireEvent.changeText(screen.getByLabelText('Code for Sam Okafor'), 'A1B2H3D4E5F');
    await pressButton('Save code');

    expect(screen.queryByText('Personal code needed before filing')).toBeNull();
  });
});

it('leads from a rejection to a new application', async () => {
  const { view } = await renderOrder(buildPaidOrder({ state: 'rejected', allowed_actions: [] }));

  await pressButton('Start a new application');

  expect(view.getPathname()).toBe('/formation');
});

describe('cancelling', () => {
  it('sends nothing when the founder keeps the application', async () => {
    const { api } = await renderOrder(buildPaidOrder());

    await pressButton('Cancel application');
    await pressButton('Keep application');

    expect(api.getRequests(CANCEL_ORDER)).toHaveLength(0);
  });

  it('shows a refund as pending until it succeeds', async () => {
    const { api } = await renderOrder(buildCancelledOrder(null));
    expect(screen.getByText('Refund of £118 pending')).toBeOnTheScreen();

    api.routes[GET_ORDER] = buildCancelledOrder('2027-01-10T12:00:00');
    await announceOrderUpdate();

    expect(screen.getByText('£118 refunded')).toBeOnTheScreen();
  });

  it('shows a refund that succeeded before the reply to Cancel arrived', async () => {
    const { api } = await renderOrder(buildPaidOrder(), {
      [CANCEL_ORDER]: buildCancelledOrder(null),
    });
    api.routes[GET_ORDER] = buildCancelledOrder('2027-01-10T12:00:00');

    await pressButton('Cancel application');
    await pressButton('Cancel and refund');

    expect(screen.getByText('£118 refunded')).toBeOnTheScreen();
  });

  it('explains a refusal when the order was filed first', async () => {
    const message = "This application is already with the register, so it can't be cancelled.";
    const { api } = await renderOrder(buildPaidOrder(), {
      [CANCEL_ORDER]: new ErrorReply(409, 'invalid_transition', message),
    });
    api.routes[GET_ORDER] = buildPaidOrder({ state: 'awaiting_register', allowed_actions: [] });

    await pressButton('Cancel application');
    await pressButton('Cancel and refund');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel application' })).toBeNull();
  });
});

describe('once incorporated', () => {
  it('shows the first deadlines', async () => {
    await renderOrder(incorporatedOrder);

    expect(screen.getByText('Due 10 Oct 2028')).toBeOnTheScreen();
  });

  it("opens the company's profile", async () => {
    const { view } = await renderOrder(incorporatedOrder);

    await pressButton('View profile');

    expect(view.getPathname()).toBe('/company/16904412');
  });

  it('downloads the certificate from its signed link and shares it by name', async () => {
    const url = 'https://files.duly.test/certificate.pdf?signature=1';
    const { services } = await renderOrder(incorporatedOrder, {
      [`GET ${ORDER_PATH}/certificate`]: { url, file_name: 'certificate.pdf' },
    });

    await pressButton('Certificate');
    await pressButton('Share');

    expect(services.documents.downloadPdf).toHaveBeenCalledWith(url, expect.anything());
    expect(services.documents.sharePdf).toHaveBeenCalledWith(
      DOWNLOADED_PDF_URI,
      'Hartwell Pottery Ltd certificate of incorporation.pdf',
    );
  });
});
