import { screen } from '@testing-library/react-native';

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

it('shows the new total when the price has changed', async () => {
  const { api } = await renderWizard('step=payment', {
    routes: { [PAY_ROUTE]: new ErrorReply(409, 'price_changed', 'The price has changed.') },
  });
  api.routes[`GET ${ORDER_PATH}`] = buildOrder({ price: { ...PRICE, amount_pence: 12_400 } });

  await pressButton('Pay £118');

  expect(getButton('Pay £124')).toBeEnabled();
});
