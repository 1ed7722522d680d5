import { openAuthSessionAsync } from 'expo-web-browser';

import { nativeCheckoutService } from '@/device/checkout';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `duly://${path}` }));

it("opens an auth session that ends on a link to the app's orders", async () => {
  await nativeCheckoutService.openCheckout('https://checkout.test/1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith('https://checkout.test/1', 'duly://orders', {
    preferEphemeralSession: true,
  });
});
