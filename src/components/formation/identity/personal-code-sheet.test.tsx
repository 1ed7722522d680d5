import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrder, ORDER_PATH, pressButton, renderWizard } from '@test/formation';

const CODE = 'A1B-2H3D-4E5F';

async function submitCode(routes = {}) {
  const app = await renderWizard('step=identity', { routes });
  await pressButton(/Personal code/);
  fireEvent.changeText(screen.getByLabelText('Code for Sam Okafor'), CODE);
  await pressButton('Save code');
  return app;
}

it('keeps a code that failed to save after a restart', async () => {
  const { services, view } = await submitCode();
  view.unmount();

  await renderWizard('step=identity', { services });
  await pressButton(/Personal code/);

  expect(screen.getByLabelText('Code for Sam Okafor')).toHaveDisplayValue(CODE);
});

it('removes a saved code from the device', async () => {
  const { services } = await submitCode({
    [`PUT ${ORDER_PATH}/people/sam/personal-code`]: buildOrder(),
  });

  expect([...services.security.secureStore.items.values()]).not.toContain(CODE);
});
