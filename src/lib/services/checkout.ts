export interface CheckoutService {
  /** Shows the card processor's page in a browser sheet. Resolves when it closes, paid or not. */
  openCheckout(url: string): Promise<void>;
}
