import type { CheckoutService } from '@/lib/services/checkout';

/** Stands in for the system browser sheet with a dialog that frames the checkout page. */
export const browserCheckoutService: CheckoutService = {
  openCheckout(url) {
    const dialog = document.createElement('dialog');
    dialog.style.cssText = 'width: min(92vw, 420px); padding: 0; border: 0; border-radius: 16px';
    dialog.innerHTML = `
      <form method="dialog"><button style="margin: 8px; padding: 12px">Close checkout</button></form>
      <iframe title="Checkout" style="display: block; width: 100%; height: 70vh; border: 0"></iframe>`;
    dialog.querySelector('iframe')?.setAttribute('src', url);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => dialog.addEventListener('close', () => resolve(dialog.remove())));
  },
};
