import { fireEvent, screen } from 'expo-router/testing-library';

import { ORDER_ID } from '@test/formation';
import { buildQueueEntry, buildQueuePage, renderAsAgent } from '@test/orders';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { buildUser } from '@test/session';

const LIST_ORDERS = 'GET /agent/orders';

it('requests nothing for a user without the agent role', async () => {
  const { api } = await renderApp({ url: '/agent', user: buildUser() });

  expect(screen.getByText('For formation agents only')).toBeOnTheScreen();
  expect(api.getRequests(LIST_ORDERS)).toHaveLength(0);
});

it('says why an order needs attention', async () => {
  const entry = buildQueueEntry({
    is_resubmitted: true,
    has_sensitive_word: true,
    unread_count: 2,
  });

  await renderAsAgent('/agent', { [LIST_ORDERS]: buildQueuePage([entry]) });

  expect(
    screen.getByText(/^Resubmitted · Sensitive word · 1 director · waiting/),
  ).toBeOnTheScreen();
  expect(screen.getByText('2 unread messages')).toBeOnTheScreen();
});

it('opens an order', async () => {
  const { view } = await renderAsAgent('/agent', {
    [LIST_ORDERS]: buildQueuePage([buildQueueEntry()]),
  });

  await pressButton(/Hartwell Pottery Ltd/);

  expect(view.getPathname()).toBe(`/agent/${ORDER_ID}`);
});

it('loads the chosen segment', async () => {
  await renderAsAgent('/agent', {
    [LIST_ORDERS]: ({ query }) =>
      buildQueuePage(query.segment === 'to_review' ? [buildQueueEntry()] : []),
  });

  fireEvent.press(screen.getByRole('tab', { name: 'With founder 0' }));
  await advanceTime(100);

  expect(screen.getByText('Nothing with founders')).toBeOnTheScreen();
});

it('adds the next page, and lists an order that is on both pages once', async () => {
  const first = buildQueueEntry();
  const second = buildQueueEntry({ id: 'second', proposed_name: 'Tern Bakery Ltd' });

  await renderAsAgent('/agent', {
    [LIST_ORDERS]: ({ query }) =>
      query.cursor ? buildQueuePage([second, first]) : buildQueuePage([first], 'page-2'),
  });

  expect(await screen.findByText('Tern Bakery Ltd')).toBeOnTheScreen();
  expect(screen.getAllByText('Hartwell Pottery Ltd')).toHaveLength(1);
});
