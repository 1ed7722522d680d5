import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { CheckoutService } from '@/lib/services/checkout';

export const nativeCheckoutService: CheckoutService = {
  // On Android `openBrowserAsync` resolves as soon as the sheet opens; an auth session waits.
  async openCheckout(url) {
    await openAuthSessionAsync(url, createURL('orders'), { preferEphemeralSession: true });
  },
};
