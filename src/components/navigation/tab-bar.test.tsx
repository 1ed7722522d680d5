import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';

it('opens the tab that is pressed', async () => {
  const { view } = await renderApp();

  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(view.getPathname()).toBe('/settings');
});
