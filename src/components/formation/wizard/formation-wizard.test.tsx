import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { ErrorReply, NO_CONNECTION, type FakeRequest } from '@test/fake-api';
import {
  buildOrder,
  buildPerson,
  buildSteps,
  getButton,
  ORDER_PATH,
  pressButton,
  renderWizard,
} from '@test/formation';
import { advanceTime } from '@test/render-app';

const SAVE_ROUTE = `PATCH ${ORDER_PATH}`;
const OFFLINE = { routes: { [SAVE_ROUTE]: NO_CONNECTION } };

const REPLY_DELAY_MS = 2000;

function delayReply(reply: object) {
  return () => new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS, reply));
}

function typeTown(text: string) {
  fireEvent.changeText(screen.getByLabelText('Town or city'), text);
}

it("shows the server's problem beside its field only after Next", async () => {
  const problem = { person_id: null, field: 'office.town', message: 'Enter the town or city.' };
  await renderWizard('step=office', {
    order: buildOrder({ steps: buildSteps({ office: [problem] }) }),
  });
  expect(screen.queryByText(problem.message)).toBeNull();

  await pressButton('Next');

  expect(screen.getByLabelText('Town or city')).toHaveProp('accessibilityHint', problem.message);
});

it('stays on the step and says so when the save fails', async () => {
  await renderWizard('step=office', OFFLINE);
  typeTown('Leek');

  await pressButton('Next');

  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Leek');
});

it('keeps unsaved typing after going back', async () => {
  await renderWizard('step=shareholders', OFFLINE);
  fireEvent.changeText(screen.getByLabelText('Value of each share'), '2.50');

  await pressButton('Back');
  await pressButton('Next');

  expect(screen.getByLabelText('Value of each share')).toHaveDisplayValue('2.50');
});

it("shows unsaved shares in the shareholder's own form", async () => {
  await renderWizard('step=shareholders', OFFLINE);
  fireEvent.changeText(screen.getByLabelText('Shares held by Sam Okafor'), '70');

  await pressButton(/Sam Okafor/);

  expect(screen.getByLabelText('Number of shares')).toHaveDisplayValue('70');
});

it('keeps unsaved typing after a restart', async () => {
  const { services, view } = await renderWizard('step=office', OFFLINE);
  typeTown('Leek');
  await advanceTime(10);
  view.unmount();

  await renderWizard('step=office', { ...OFFLINE, services });

  expect(screen.getByLabelText('Town or city')).toHaveDisplayValue('Leek');
});

it('does not move on when an autosave completes the step', async () => {
  const order = buildOrder({ first_incomplete_step: 'office' });
  const { api } = await renderWizard('', { order, routes: { [SAVE_ROUTE]: buildOrder() } });

  typeTown('Leek');
  await advanceTime(1000);

  expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1);
  expect(screen.getByText('Where is it based?')).toBeOnTheScreen();
});

it('shows a refused value beside its field', async () => {
  const message = 'Enter a whole number of shares, such as 100.';
  const refusal = new ErrorReply(400, 'invalid', message, { 'people.0.shares_held': message });
  await renderWizard('step=shareholders', { routes: { [SAVE_ROUTE]: refusal } });

  fireEvent.changeText(screen.getByLabelText('Shares held by Sam Okafor'), '1.5');
  await advanceTime(1000);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it("drops a director's shareholder role when their shares are cleared", async () => {
  const order = buildOrder({ people: [buildPerson({ roles: ['director', 'shareholder'] })] });
  const { api } = await renderWizard('step=shareholders', { order });

  fireEvent.changeText(screen.getByLabelText('Shares held by Sam Okafor'), '');
  await advanceTime(1000);

  expect(api.getRequests(SAVE_ROUTE)[0]?.body.people).toEqual([
    { id: 'sam', roles: ['director'], shares_held: '' },
  ]);
});

it('restores the typed home address when the office switch is turned off', async () => {
  await renderWizard('step=directors&person=sam');

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(screen.getByRole('switch'));

  expect(screen.getByLabelText('Building and street')).toHaveDisplayValue('14 Elm Row');
});

it('stays where the user went while Next was saving', async () => {
  await renderWizard('step=shareholders', { routes: { [SAVE_ROUTE]: delayReply(buildOrder()) } });
  await pressButton('Next');

  await pressButton('Back');
  await advanceTime(REPLY_DELAY_MS);

  expect(screen.getByText('Who runs it?')).toBeOnTheScreen();
});

it.each([
  ['directors', 'Add another director'],
  ['shareholders', 'Add a shareholder'],
  ['control', 'Add someone with control'],
])('reopens an unsaved new person from the %s step', async (step, addLabel) => {
  await renderWizard(`step=${step}`, OFFLINE);
  await pressButton(addLabel);
  fireEvent.changeText(screen.getByLabelText('First and middle names'), 'Jo');
  await pressButton('Back');

  await pressButton(/Jo/);

  expect(screen.getByLabelText('First and middle names')).toHaveDisplayValue('Jo');
});

it('returns to the step after removing a person who was never saved', async () => {
  await renderWizard('step=directors', OFFLINE);
  await pressButton('Add another director');
  fireEvent.changeText(screen.getByLabelText('First and middle names'), 'Jo');

  await pressButton('Remove person');
  await pressButton('Remove');

  expect(screen.getByText('Who runs it?')).toBeOnTheScreen();
});

it('lists a new shareholder whose save ends after going back', async () => {
  const saveOrder = ({ body }: FakeRequest) =>
    buildOrder({
      people: [buildPerson(), buildPerson({ id: body.people[0].id, full_name: 'Jo' })],
    });
  await renderWizard('step=shareholders', { routes: { [SAVE_ROUTE]: saveOrder } });
  await pressButton('Add a shareholder');
  fireEvent.changeText(screen.getByLabelText('First and middle names'), 'Jo');

  await pressButton('Back');
  await advanceTime(1000);

  expect(screen.getByLabelText('Shares held by Jo')).toBeOnTheScreen();
});

it('shows the country of a home address that differs from the country of residence', async () => {
  const order = buildOrder({ people: [buildPerson({ country_of_residence: 'France' })] });
  await renderWizard('step=directors&person=sam', { order });

  expect(screen.getByLabelText('Country')).toHaveDisplayValue('United Kingdom');
});

it('opens the step of a failed check and returns to the review', async () => {
  const check = {
    step: 'office',
    status: 'failed',
    title: 'Enter the town',
    detail: '',
    person_id: null,
  } as const;
  await renderWizard('step=review', { order: buildOrder({ compliance_checks: [check] }) });
  expect(getButton('Continue to payment')).toBeDisabled();

  await pressButton(/Enter the town/);
  typeTown('Leek');
  await pressButton('Done');

  expect(screen.getByText('Check everything')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it("returns to the previous step on the system's back button", async () => {
    await renderWizard('step=shareholders');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime(100);

    expect(screen.getByText('Who runs it?')).toBeOnTheScreen();
  });
}
