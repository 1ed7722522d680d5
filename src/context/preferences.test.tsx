import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as SystemUI from 'expo-system-ui';

import { COLORS } from '@/constants/theme';
import { advanceTime, renderApp } from '@test/render-app';
import { buildUser, createAccountRoutes } from '@test/session';

jest.mock('expo-system-ui');

function renderSettings(user?: ReturnType<typeof buildUser>) {
  return renderApp({ url: '/settings', user, routes: user && createAccountRoutes(user) });
}

async function chooseTheme(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(50);
}

it('keeps a theme chosen while signed out, and applies it from the first frame', async () => {
  const { view } = await renderSettings();
  await chooseTheme('Dark');
  view.unmount();
  const setBackground = jest.mocked(SystemUI.setBackgroundColorAsync).mockClear();

  await renderSettings();

  expect(setBackground.mock.calls).toEqual([[COLORS.dark.page]]);
});

it("adopts the account's theme", async () => {
  await renderSettings(buildUser({ theme: 'dark' }));

  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

it('sends a choice made while signed out to the account', async () => {
  await AsyncStorage.setItem('theme', JSON.stringify({ theme: 'light', isSynced: false }));

  const { api } = await renderSettings(buildUser({ theme: 'dark' }));

  expect(screen.getByRole('tab', { name: 'Light' })).toBeSelected();
  expect(api.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ theme: 'light' }]);
});

it('applies a choice made offline at once, and sends it when back online', async () => {
  const { api } = await renderSettings(buildUser());
  act(() => onlineManager.setOnline(false));

  await chooseTheme('Dark');
  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
  act(() => onlineManager.setOnline(true));
  await advanceTime(50);

  expect(api.getRequests('PATCH /me').map(({ body }) => body)).toEqual([{ theme: 'dark' }]);
});

it('ends on the last of several quick choices', async () => {
  const { api } = await renderSettings(buildUser());

  fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));
  await chooseTheme('System');
  await advanceTime(50);

  expect(screen.getByRole('tab', { name: 'System' })).toBeSelected();
  expect(api.getRequests('PATCH /me').at(-1)?.body).toEqual({ theme: 'system' });
});

it("applies the chosen theme to the system's pickers and dialogs", async () => {
  const { services } = await renderSettings();

  await chooseTheme('Dark');

  expect(services.appearance.setSystemTheme).toHaveBeenLastCalledWith('dark');
});
