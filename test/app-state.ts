import { act } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

/** Sends `state` to the listeners that are still subscribed to React Native's mock `AppState`. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener(state)));
}
