import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { toApiError, type ApiError } from '@/api/errors';
import type { Order } from '@/api/generated';
import { useCancelPayment, useOrder, usePayOrder, useRefreshPayment } from '@/api/orders';
import { useDeviceServices } from '@/context/device-services';
import { hasOpenPayment } from '@/lib/formation/steps';
import { playHaptic } from '@/lib/haptics';

const PAYMENT_POLL_INTERVAL_MS = 5000;

interface PaymentFlow {
  activeAction: 'pay' | 'cancel' | null;
  error: ApiError | null;
  pay: () => Promise<void>;
  cancel: () => Promise<void>;
}

/** Pays for `order`. Every retry repeats one idempotency key until its attempt has closed. */
export function usePayment(order: Order): PaymentFlow {
  const { checkout } = useDeviceServices();
  const { refetch: refetchOrder } = useOrder(order.id);
  const { mutateAsync: requestPayment } = usePayOrder(order.id);
  const { mutate: pollPayment, mutateAsync: refreshPayment } = useRefreshPayment(order.id);
  const { mutateAsync: cancelPayment } = useCancelPayment(order.id);
  const idempotencyKey = useRef<string>(null);
  const [activeAction, setActiveAction] = useState<PaymentFlow['activeAction']>(null);
  const [error, setError] = useState<ApiError | null>(null);
  const isOpen = hasOpenPayment(order);

  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setInterval(() => pollPayment(), PAYMENT_POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      idempotencyKey.current = null;
    };
  }, [isOpen, pollPayment]);

  async function chargeOrder(): Promise<Order> {
    idempotencyKey.current ??= randomUUID();
    const chargedOrder = await requestPayment({
      idempotency_key: idempotencyKey.current,
      amount_pence: order.price.amount_pence,
    });
    if (!chargedOrder.payment?.action_url) return chargedOrder;
    await checkout.openCheckout(chargedOrder.payment.action_url);
    return refreshPayment();
  }

  async function runAction(
    action: 'pay' | 'cancel',
    sendRequest: () => Promise<Order>,
  ): Promise<void> {
    setActiveAction(action);
    setError(null);
    try {
      const result = await sendRequest();
      if (!hasOpenPayment(result)) idempotencyKey.current = null;
      if (result.paid_at) playHaptic('success');
    } catch (failure) {
      setError(toApiError(failure));
      // The charge, the price or the name's status may have changed although the request failed.
      void refetchOrder();
    }
    setActiveAction(null);
  }

  return {
    activeAction,
    error,
    pay: () => runAction('pay', chargeOrder),
    cancel: () => runAction('cancel', () => cancelPayment()),
  };
}
