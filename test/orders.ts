import { act } from 'expo-router/testing-library';

import type { AgentOrder, Order, QueueEntry, QueuePage, TimelineEntry } from '@/api/generated';

import type { FakeRoutes } from './fake-api';
import { FakeWebSocket } from './fake-web-socket';
import { buildOrder, buildPayment, ORDER_ID } from './formation';
import { advanceTime, renderApp } from './render-app';
import { buildUser } from './session';

export const AGENT_ORDER_PATH = `/agent/orders/${ORDER_ID}`;

const PAID_AT = '2027-01-09T14:20:00';

/** A timeline through `states`, whose last entry has `reason`. */
export function buildTimeline(states: Order['state'][], reason = ''): TimelineEntry[] {
  return states.map((state, index) => ({
    state,
    actor_role: 'system',
    reason: index === states.length - 1 ? reason : '',
    occurred_at: PAID_AT,
  }));
}

export function buildPaidOrder(overrides: Partial<Order> = {}): Order {
  return buildOrder({
    state: 'identity_review',
    version: 2,
    paid_at: PAID_AT,
    payment: buildPayment({}),
    timeline: buildTimeline(['paid', 'identity_review']),
    allowed_actions: ['add_personal_code', 'cancel'],
    ...overrides,
  });
}

export function buildAgentOrder(overrides: Partial<AgentOrder> = {}): AgentOrder {
  return {
    ...buildPaidOrder(),
    has_founder_account: true,
    allowed_actions: ['decide_identity', 'request_changes'],
    ...overrides,
  };
}

export function buildQueueEntry(overrides: Partial<QueueEntry> = {}): QueueEntry {
  return {
    id: ORDER_ID,
    proposed_name: 'Hartwell Pottery Ltd',
    package: 'standard',
    state: 'identity_review',
    waiting_since: PAID_AT,
    director_count: 1,
    unread_count: 0,
    is_resubmitted: false,
    has_sensitive_word: false,
    ...overrides,
  };
}

export function buildQueuePage(items: QueueEntry[], nextCursor: string | null = null): QueuePage {
  const counts = { to_review: 4, with_register: 2, with_founder: 0 };
  return { items, next_cursor: nextCursor, counts };
}

export async function renderAsAgent(url: string, routes: FakeRoutes) {
  const app = await renderApp({ url, user: buildUser({ role: 'agent' }), routes });
  await advanceTime(100);
  return app;
}

/** Delivers an `order.updated` event, as the server does after any change to the order. */
export async function announceOrderUpdate() {
  act(() => {
    const socket = FakeWebSocket.getLatest();
    socket.accept();
    socket.receive({ type: 'order.updated', order_id: ORDER_ID });
  });
  await advanceTime(100);
  await advanceTime(100);
}
