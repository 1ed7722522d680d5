import { screen } from '@testing-library/react-native';

import { pressButton, PRICE } from '@test/formation';
import { renderApp } from '@test/render-app';
import { buildUser } from '@test/session';

const OFFER = {
  package: 'standard',
  name: 'Standard',
  features: [],
  price: PRICE,
  is_available: true,
};

function openStart({ isAvailable = true, role = 'user' } = {}) {
  return renderApp({
    url: '/formation',
    user: buildUser({ role }),
    routes: {
      'GET /packages': { is_available: isAvailable, items: [OFFER] },
      'GET /orders': { items: [], next_cursor: null },
    },
  });
}

it('itemises the price', async () => {
  await openStart();

  expect(await screen.findByText('£100 register fee + £15 service + £3 VAT')).toBeOnTheScreen();
});

it('repeats the draft ID when creation is retried', async () => {
  const { api } = await openStart();
  await screen.findByText('Choose Standard');

  await pressButton('Choose Standard');
  await pressButton('Choose Standard');

  const [first, second] = api.getRequests('POST /orders');
  expect(second?.body).toEqual({ id: first?.body.id, package: 'standard' });
});

it('offers no package when formation is unavailable', async () => {
  await openStart({ isAvailable: false });

  expect(await screen.findByText('Formation isn’t available just now')).toBeOnTheScreen();
  expect(screen.queryByText('Choose Standard')).toBeNull();
});

it.each([
  ['agent', 1],
  ['user', 0],
])('shows the %s role %d links to the agent queue', async (role, expectedCount) => {
  await openStart({ role });

  expect(screen.queryAllByText('Agent queue')).toHaveLength(expectedCount);
});
