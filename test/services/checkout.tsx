export function createFakeCheckoutService() {
  return { openCheckout: jest.fn(async (_url: string) => {}) };
}
