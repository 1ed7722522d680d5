import { router } from 'expo-router';

type OrderPathname =
  | '/orders/[id]/wizard'
  | '/orders/[id]/chat'
  | '/orders/[id]/certificate'
  | '/agent/[id]'
  | '/agent/[id]/filing-sheet'
  | '/agent/[id]/certificate';

export function openOrderScreen(pathname: OrderPathname, orderId: string): void {
  router.push({ pathname, params: { id: orderId } });
}

/** Goes back to Agent Order Detail, or replaces the current screen with it if a link skipped it. */
export function returnToAgentOrder(orderId: string): void {
  router.dismissTo({ pathname: '/agent/[id]', params: { id: orderId } });
}

export function returnToFormation(): void {
  router.dismissTo('/formation');
}

/** The next step from an application or chat that the user cannot open. */
export const FORMATION_ACTION = { label: 'Go to Formation', onPress: returnToFormation };
