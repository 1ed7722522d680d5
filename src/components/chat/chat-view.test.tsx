import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as messageRow from '@/components/chat/message-row';

import { buildMessage, createFakeHistory, ORDER_ID } from '@test/chat';
import { ErrorReply, type FakeRequest, type FakeRoutes } from '@test/fake-api';
import { FakeWebSocket } from '@test/fake-web-socket';
import { advanceTime, renderApp } from '@test/render-app';
import { buildUser } from '@test/session';

const HISTORY_ROUTE = `GET /orders/${ORDER_ID}/messages`;
const UPLOAD_ROUTE = `POST /orders/${ORDER_ID}/messages`;

async function openChat(history = createFakeHistory(2), routes: FakeRoutes = {}) {
  const app = await renderApp({
    url: `/orders/${ORDER_ID}/chat`,
    user: buildUser(),
    routes: { [HISTORY_ROUTE]: ({ query }: FakeRequest) => history.getPage(query), ...routes },
  });
  const socket = FakeWebSocket.getLatest();
  act(() => socket.accept());
  await advanceTime(50);
  return { ...app, history, socket };
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(50);
}

afterEach(() => {
  jest.restoreAllMocks();
  focusManager.setFocused(undefined);
});

it('shows a message as unsent, then sent, then read', async () => {
  const { history, socket } = await openChat();

  typeMessage(' Hello ');
  await press('Send');
  expect(screen.getByText('Unsent')).toBeOnTheScreen();

  const [{ id, body }] = socket.getSentFrames('message.send');
  const message = history.append({ id, body, sender_role: 'founder' });
  act(() => socket.receive({ type: 'message.accepted', message }));
  expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();

  act(() =>
    socket.receive({ type: 'message.read', order_id: ORDER_ID, reader_role: 'agent', number: 3 }),
  );
  expect(screen.getByText(/· Read$/)).toBeOnTheScreen();
});

it('re-renders no row while the user types', async () => {
  const renderRow = jest.spyOn(messageRow, 'MessageRow');
  await openChat(createFakeHistory(20));
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  ['H', 'He', 'Hello'].forEach(typeMessage);
  await advanceTime(50);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(renderRow).not.toHaveBeenCalled();
});

it('allows 2,000 emoji, as the server does', async () => {
  await openChat();

  typeMessage('😀'.repeat(2000));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('keeps text over the limit and says how much to remove', async () => {
  await openChat();

  typeMessage('a'.repeat(2003));

  expect(screen.getByText('3 characters over the limit of 2,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('uploads a photo with its caption and leaves no local copy', async () => {
  const upload = ({ body }: FakeRequest) =>
    buildMessage(3, { id: body.get('id'), body: body.get('body'), sender_role: 'founder' });
  const { services } = await openChat(createFakeHistory(2), { [UPLOAD_ROUTE]: upload });

  await press('Attach a photo');
  typeMessage('Like this?');
  await press('Send');

  expect(screen.getByText('Like this?')).toBeOnTheScreen();
  expect(services.media.files.size).toBe(0);
});

it('keeps the viewer open when the upload of its photo ends', async () => {
  const neverAnswer = () => new Promise(() => undefined);
  const { api, socket } = await openChat(createFakeHistory(2), { [UPLOAD_ROUTE]: neverAnswer });
  await press('Attach a photo');
  await press('Send');
  await press('View photo');
  const viewerButton = screen.getByRole('button', { name: 'Zoom in or out' });

  const id = api.getRequests(UPLOAD_ROUTE)[0].body.get('id');
  const message = buildMessage(3, { id, sender_role: 'founder', image: { width: 4, height: 3 } });
  act(() => socket.receive({ type: 'message.new', message }));

  expect(viewerButton).toBeOnTheScreen();
});

it('says why an upload failed and sends it again on request', async () => {
  const outage = new ErrorReply(503, 'storage_unavailable', "We can't save files.");
  const { api } = await openChat(createFakeHistory(2), { [UPLOAD_ROUTE]: outage });
  await press('Attach a photo');
  await press('Send');
  expect(screen.getByText("Not sent · We can't save files.")).toBeOnTheScreen();

  await press('Try again');

  expect(api.getRequests(UPLOAD_ROUTE)).toHaveLength(2);
});

it('deletes a failed message after confirmation', async () => {
  const { services } = await openChat();
  await press('Attach a photo');
  await press('Send');

  await press('Delete');
  await press('Delete message');

  expect(screen.queryByText(/Not sent/)).toBeNull();
  expect(services.media.files.size).toBe(0);
});

it('says so when a photo cannot be opened', async () => {
  const { services } = await openChat();
  services.media.resizeImage.mockRejectedValue(new Error('cannot decode'));

  await press('Attach a photo');

  expect(screen.getByText("Couldn't open that photo. Try another.")).toBeOnTheScreen();
});

it('closes the socket in the background and catches up on return', async () => {
  const { history, socket } = await openChat();

  act(() => focusManager.setFocused(false));
  history.append({ body: 'While you were away' });
  act(() => focusManager.setFocused(true));
  await advanceTime(50);

  expect(socket.isClosed).toBe(true);
  expect(screen.getByText('While you were away')).toBeOnTheScreen();
});

it('offers no composer in a closed chat', async () => {
  await openChat(createFakeHistory(0, { role: 'agent', is_closed: true }));

  expect(screen.getByText('This chat is closed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('opens no socket while signed out', async () => {
  FakeWebSocket.instances = [];

  await renderApp({ url: `/orders/${ORDER_ID}/chat` });

  expect(screen.getByText('Sign in to see this chat')).toBeOnTheScreen();
  expect(FakeWebSocket.instances).toEqual([]);
});
