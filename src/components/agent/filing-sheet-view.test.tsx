import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';

import { ORDER_ID } from '@test/formation';
import {
  AGENT_ORDER_PATH,
  announceOrderUpdate,
  buildAgentOrder,
  renderAsAgent,
} from '@test/orders';
import { pressButton } from '@test/press-button';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const GET_ORDER = `GET ${AGENT_ORDER_PATH}`;
const GET_SHEET = `GET ${AGENT_ORDER_PATH}/filing-sheet`;

const sheet = {
  version: 2,
  warnings: [
    { step: 'name', status: 'warning', title: 'The name is taken', detail: '', person_id: null },
  ],
  sections: [{ title: 'Company', entries: [{ label: 'Name', value: 'Fennel & Dill Ltd' }] }],
};

function renderSheet() {
  return renderAsAgent(`/agent/${ORDER_ID}/filing-sheet`, {
    [GET_ORDER]: buildAgentOrder({ allowed_actions: ['mark_filed'] }),
    [GET_SHEET]: sheet,
  });
}

it('copies a value', async () => {
  await renderSheet();

  await pressButton('Copy Name: Fennel & Dill Ltd');

  expect(setStringAsync).toHaveBeenCalledWith('Fennel & Dill Ltd');
});

it('repeats its warnings before marking as filed', async () => {
  await renderSheet();

  await pressButton('Mark as filed');

  expect(screen.getByText(/Warning: The name is taken\./)).toBeOnTheScreen();
});

it('withholds Mark as filed when the application changes while the sheet is open', async () => {
  const { api } = await renderSheet();

  api.routes[GET_SHEET] = { ...sheet, version: 4 };
  await announceOrderUpdate();

  expect(screen.getByText(/has changed since you opened it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark as filed' })).toBeNull();
});

it('tells the agent not to file an application that has been cancelled', async () => {
  const { api } = await renderSheet();

  api.routes[GET_ORDER] = buildAgentOrder({ state: 'cancelled', allowed_actions: [] });
  await announceOrderUpdate();

  expect(screen.getByText('Don’t file this application. Status: Cancelled.')).toBeOnTheScreen();
});
