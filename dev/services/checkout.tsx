import type { CheckoutService } from '@/lib/services/checkout';

const POLL_INTERVAL_MS = 200;

/** Stands in for the system browser sheet with a pop-up window. */
export const browserCheckoutService: CheckoutService = {
  async openCheckout(url) {
    const popup = window.open(url, 'checkout', 'width=420,height=640');
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  },
};
