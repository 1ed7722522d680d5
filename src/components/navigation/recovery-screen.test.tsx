import { fireEvent, screen } from '@testing-library/react-native';

import * as screenTitle from '@/components/navigation/screen-title';
import { advanceTime, renderApp } from '@test/render-app';

function breakScreenTitle() {
  jest.spyOn(console, 'error').mockImplementation();
  return jest.spyOn(screenTitle, 'ScreenTitle').mockImplementation(() => {
    throw new Error('render failed');
  });
}

afterEach(() => jest.restoreAllMocks());

it('replaces the app after a render error', async () => {
  breakScreenTitle();

  await renderApp({ url: '/settings' });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('starts the app again', async () => {
  const brokenTitle = breakScreenTitle();
  await renderApp({ url: '/settings' });
  brokenTitle.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Restart Duly' }));
  await advanceTime(100);

  expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
});
