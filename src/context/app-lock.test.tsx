import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Modal, Platform } from 'react-native';

import type { UnlockMethod, UnlockResult } from '@/lib/services/security';
import { changeAppState } from '@test/app-state';
import { pressButton } from '@test/press-button';
import { advanceTime, renderApp } from '@test/render-app';
import { createFakeServices } from '@test/services';
import { buildUser, createAccountRoutes } from '@test/session';

const MINUTE_MS = 60_000;
const LOCK_TITLE = 'Duly is locked';
const ALERT_DATA = { type: 'alert', alert_id: '1', company_number: '08412207', section: 'filings' };

interface LaunchOptions {
  isLockOn?: boolean;
  method?: UnlockMethod;
  result?: UnlockResult;
  url?: string;
  user?: ReturnType<typeof buildUser>;
}

async function launchApp({
  isLockOn = true,
  method = 'face_id',
  result = 'succeeded',
  url = '/settings',
  user,
}: LaunchOptions = {}) {
  const services = createFakeServices();
  const { security } = services;
  security.secureStore.items.set('app-lock', isLockOn ? 'on' : 'off');
  security.getUnlockMethod.mockResolvedValue(method);
  security.requestUnlock.mockResolvedValue(result);
  const { api, view } = await renderApp({
    url,
    services,
    user,
    routes: user && createAccountRoutes(user),
  });
  await advanceTime(100);
  return { api, view, security, push: services.push };
}

/** Launches and unlocks the app. Every later prompt fails. */
async function launchAndUnlock(url?: string) {
  const { security } = await launchApp({ url });
  security.requestUnlock.mockResolvedValue('failed');
  return security;
}

async function returnToApp() {
  await changeAppState('active');
  await advanceTime(50);
  await advanceTime(50);
}

async function leaveApp(durationMs: number) {
  await changeAppState('background');
  await advanceTime(durationMs);
  await returnToApp();
}

async function pressLockSwitch() {
  fireEvent.press(screen.getByRole('switch', { name: /lock/i }));
  await advanceTime(50);
}

describe('timeout', () => {
  it('locks after 6 minutes in the background, and offers the passcode when biometrics fail', async () => {
    const { security } = await launchApp({ isLockOn: false });
    await pressLockSwitch();
    security.requestUnlock.mockClear().mockResolvedValueOnce('failed');

    await leaveApp(6 * MINUTE_MS);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByText("Face ID didn't recognise you.")).toBeOnTheScreen();
    expect(screen.queryByText('Appearance')).toBeNull();
    await pressButton('Use passcode');
    const requests = security.requestUnlock.mock.calls.map(([request]) => request.allowsPasscode);
    expect(requests).toEqual([false, true]);
    expect(screen.getByText('Appearance')).toBeVisible();
  });

  it('does not lock after 4 minutes', async () => {
    await launchAndUnlock();

    await leaveApp(4 * MINUTE_MS);

    expect(screen.getByText('Appearance')).toBeVisible();
  });

  it('does not add separate absences together', async () => {
    await launchAndUnlock();

    await leaveApp(4 * MINUTE_MS);
    await leaveApp(4 * MINUTE_MS);

    expect(screen.getByText('Appearance')).toBeVisible();
  });

  it('does not lock while the lock is off', async () => {
    await launchApp({ isLockOn: false, result: 'failed' });

    await leaveApp(6 * MINUTE_MS);

    expect(screen.getByText('Appearance')).toBeVisible();
  });

  it('does not time the inactive state', async () => {
    await launchAndUnlock();

    await changeAppState('inactive');
    await advanceTime(6 * MINUTE_MS);
    await returnToApp();

    expect(screen.getByText('Appearance')).toBeVisible();
  });

  it.each([
    ['the clock is set back', 6, -5],
    ['the monotonic clock stops during device sleep', 0, 6],
  ])('locks when %s', async (_description, awakeMinutes, wallShiftMinutes) => {
    await launchAndUnlock();

    await changeAppState('background');
    await advanceTime(awakeMinutes * MINUTE_MS);
    jest.setSystemTime(Date.now() + wallShiftMinutes * MINUTE_MS);
    await returnToApp();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});

describe('cover', () => {
  it('shows no content at launch until unlocked, then opens the link', async () => {
    const { security } = await launchApp({ result: 'cancelled', url: '/about' });
    expect(screen.getByText('About', { includeHiddenElements: true })).not.toBeVisible();
    security.requestUnlock.mockResolvedValue('succeeded');

    await pressButton('Unlock with Face ID');

    expect(screen.getByText('About')).toBeVisible();
  });

  it('holds a link that arrives during a locked launch until unlocked', async () => {
    const addListener = jest.spyOn(Linking, 'addEventListener');
    const { security } = await launchApp({ result: 'cancelled' });

    await act(async () => addListener.mock.lastCall![1]({ url: 'duly://about' }));
    expect(screen.getByText('About', { includeHiddenElements: true })).not.toBeVisible();
    security.requestUnlock.mockResolvedValue('succeeded');
    await pressButton('Unlock with Face ID');

    expect(screen.getByText('About')).toBeVisible();
  });

  it('stays locked when the setting cannot be read', async () => {
    const services = createFakeServices();
    services.security.secureStore.getItem = async (key) =>
      key === 'app-lock' ? Promise.reject(new Error('keychain unavailable')) : null;
    services.security.requestUnlock.mockResolvedValue('failed');

    await renderApp({ services });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('keeps the screen and typed text under the lock', async () => {
    const security = await launchAndUnlock('/sign-in');
    fireEvent.changeText(screen.getByLabelText('Email address'), 'sam@exa');
    await leaveApp(6 * MINUTE_MS);
    security.requestUnlock.mockResolvedValue('succeeded');

    await pressButton('Try Face ID again');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@exa');
  });

  it('hides a screen that a link opens while locked', async () => {
    await launchAndUnlock();
    await leaveApp(6 * MINUTE_MS);

    await act(async () => router.push('/about'));

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('About', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('opens no sheet in the background, where it would stack above the coming lock', async () => {
    const { security } = await launchApp({ user: buildUser() });
    security.requestUnlock.mockResolvedValue('failed');
    const { onPress: openSheet } = screen.UNSAFE_getByProps({ title: 'Delete account' }).props;

    await changeAppState('background');
    act(openSheet);
    await advanceTime(6 * MINUTE_MS);
    await returnToApp();

    expect(screen.queryByText('Delete your account?', { includeHiddenElements: true })).toBeNull();
  });

  it('hides content from the app switcher', async () => {
    const security = await launchAndUnlock();

    await changeAppState('inactive');

    expect(security.setAppSwitcherPreviewHidden).toHaveBeenLastCalledWith(true);
    expect(screen.queryByText('Appearance')).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('leaves the app, still locked, on the back button', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
      await launchApp({ result: 'cancelled' });

      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

      expect(exitApp).toHaveBeenCalled();
      expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    });
  }
});

describe('notification tap', () => {
  async function tapAlertAfterTimeout() {
    const app = await launchApp({ user: buildUser() });
    app.security.requestUnlock.mockResolvedValue('failed');
    await changeAppState('background');
    await advanceTime(6 * MINUTE_MS);
    act(() => app.push.emitTap(ALERT_DATA));
    await returnToApp();
    return app;
  }

  it('leaves the alert unread while locked', async () => {
    const { api } = await tapAlertAfterTimeout();

    expect(api.getRequests('POST /alerts/read')).toEqual([]);
  });

  it('opens the alert once unlocked', async () => {
    const { api, security, view } = await tapAlertAfterTimeout();
    security.requestUnlock.mockResolvedValue('succeeded');

    await pressButton('Use passcode');

    expect(view.getPathname()).toBe('/company/08412207');
    expect(api.getRequests('POST /alerts/read')).toHaveLength(1);
  });
});

describe('unlock methods', () => {
  it('prompts once, and not again after a cancellation', async () => {
    const { security } = await launchApp({ result: 'cancelled' });

    await leaveApp(1000);

    expect(security.requestUnlock).toHaveBeenCalledTimes(1);
  });

  it('offers only the passcode after a biometric lockout', async () => {
    await launchApp({ result: 'locked_out' });

    expect(screen.getByText('Too many attempts. Use your passcode.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Face ID/ })).toBeNull();
  });

  it('asks for the passcode once biometrics are removed', async () => {
    const { security } = await launchApp({ method: 'passcode' });

    expect(security.requestUnlock.mock.calls[0][0].allowsPasscode).toBe(true);
  });

  it('lets the user turn the lock off once the passcode is removed', async () => {
    const { security } = await launchApp({ method: 'none', result: 'failed' });

    await pressButton('Turn off the lock');

    expect(screen.getByText('Appearance')).toBeVisible();
    expect(security.secureStore.items.get('app-lock')).toBe('off');
  });
});

describe('setting', () => {
  it('stays off when the unlock fails', async () => {
    await launchApp({ isLockOn: false, result: 'failed' });

    await pressLockSwitch();

    expect(screen.getByRole('switch', { name: /lock/i })).not.toBeChecked();
    expect(screen.getByText(/couldn't confirm it's you/)).toBeOnTheScreen();
  });

  it('stays on when the unlock fails', async () => {
    const security = await launchAndUnlock();

    await pressLockSwitch();

    expect(security.secureStore.items.get('app-lock')).toBe('on');
  });

  it('explains why a device with no passcode cannot be locked', async () => {
    await launchApp({ isLockOn: false, method: 'none' });

    expect(screen.getByRole('switch', { name: /Set a passcode/ })).toBeDisabled();
  });

  it("copies the device's setting to the account", async () => {
    const { api } = await launchApp({ isLockOn: false, user: buildUser() });

    await pressLockSwitch();
    await pressLockSwitch();

    const bodies = api.getRequests('PATCH /me').map((request) => request.body);
    expect(bodies).toEqual([{ biometric_lock: true }, { biometric_lock: false }]);
  });

  it('is not turned off by an account whose lock is off', async () => {
    await launchApp({ result: 'failed', user: buildUser({ biometric_lock: false }) });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });
});
