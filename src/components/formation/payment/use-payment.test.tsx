import { screen, testRouter } from 'expo-router/testing-library';

import type { Order } from '@/api/generated';
import { ErrorReply } from '@test/fake-api';
import {
  buildOrder,
  buildPayment,
  getButton,
  ORDER_PATH,
  PRICE,
  pressButton,
  renderWizard,
} from '@test/formation';
import { advanceTime } from '@test/render-app';

const PAY_ROUTE = `POST ${ORDER_PATH}/pay`;
const REFRESH_ROUTE = `POST ${ORDER_PATH}/payment/refresh`;
const DECLINED_ORDER = buildOrder({ payment: buildPayment({ status: 'declined' }) });

async function countKeysOfTwoAttempts(routes: Record<string, object>) {
  const { api } = await renderWizard('step=payment', { routes });
  await pressButton('Pay £118');
  await pressButton('Pay £118');
  const keys = api.getRequests(PAY_ROUTE).map(({ body }) => body.idempotency_key);
  expect(keys).toHaveLength(2);
  return new Set(keys).size;
}

it('repeats the idempotency key after a lost reply', async () => {
  expect(await countKeysOfTwoAttempts({})).toBe(1);
});

it('uses a new idempotency key after a decline', async () => {
  expect(await countKeysOfTwoAttempts({ [PAY_ROUTE]: DECLINED_ORDER })).toBe(2);
});

it('asks the server for the result after the checkout closes', async () => {
  const payment = buildPayment({
    status: 'action_required',
    action_url: 'https://checkout.test/1',
  });
  const { services } = await renderWizard('step=payment', {
    routes: { [PAY_ROUTE]: buildOrder({ payment }), [REFRESH_ROUTE]: DECLINED_ORDER },
  });

  await pressButton('Pay £118');

  expect(services.checkout.openCheckout).toHaveBeenCalledWith('https://checkout.test/1');
  expect(screen.getByText(/The payment was declined/)).toBeOnTheScreen();
});

describe("when the checkout's return URL also arrives as a deep link, as on Android", () => {
  async function returnFromCheckout(refreshedOrder: Order, linkDelayMs: number) {
    const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    const payment = buildPayment({
      status: 'action_required',
      action_url: 'https://checkout.test',
    });
    const { api, services } = await renderWizard('', {
      routes: { [PAY_ROUTE]: buildOrder({ payment }), [REFRESH_ROUTE]: refreshedOrder },
    });
    const sendLink = addEventListener.mock.lastCall![1] as (event: object) => void;
    services.checkout.openCheckout.mockImplementation(async () => {
      api.routes[`GET ${ORDER_PATH}`] = refreshedOrder;
      setTimeout(sendLink, linkDelayMs, { url: `duly:/${ORDER_PATH}/wizard?step=payment` });
    });
    await pressButton('Pay £118');
    await advanceTime(1000);
    await advanceTime(1000);
  }

  it.each([0, 500])(
    'leaves no wizard behind Order Status, with a link %d ms late',
    async (delayMs) => {
      const paidOrder = buildOrder({ state: 'identity_review', paid_at: '2027-01-10T09:00:00Z' });
      await returnFromCheckout(paidOrder, delayMs);
      expect(screen).toHavePathname(ORDER_PATH);

      testRouter.back();

      expect(testRouter.canGoBack()).toBe(false);
    },
  );

  it('shows a decline on the payment step', async () => {
    await returnFromCheckout(DECLINED_ORDER, 0);

    expect(screen.getByText(/The payment was declined/)).toBeOnTheScreen();
    expect(screen).toHaveSearchParams(expect.objectContaining({ step: 'payment' }));
  });
});

it('shows the new total when the price has changed', async () => {
  const { api } = await renderWizard('step=payment', {
    routes: { [PAY_ROUTE]: new ErrorReply(409, 'price_changed', 'The price has changed.') },
  });
  api.routes[`GET ${ORDER_PATH}`] = buildOrder({ price: { ...PRICE, amount_pence: 12_400 } });

  await pressButton('Pay £118');

  expect(getButton('Pay £124')).toBeEnabled();
});
