import { expect, it, vi } from 'vitest';
import { defineBackgroundTurns } from './background-turns';
import { createPhoneNetwork } from './phone-network';
import { createPhoneSystem } from './phone-system';

vi.stubGlobal('WebSocket', class {});

it('is offline only when the system says so, and polls no third party', () => {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn() };
  const network = createPhoneNetwork({ netInfo, serverUrl: '' });
  const [emit] = netInfo.addEventListener.mock.lastCall;
  const heard = [];
  const stop = network.onChange((online) => heard.push(online));
  for (const isConnected of [null, false, true]) emit({ isConnected, isInternetReachable: false });
  stop();
  emit({ isConnected: false });
  expect([heard, network.isOnline()]).toEqual([[true, false, true], false]);
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('holds a background turn open until the work settles', async () => {
  const tasks = { defineTask: vi.fn() };
  const background = {
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: vi.fn(async () => {}),
  };
  const onBackgroundTurn = defineBackgroundTurns({ tasks, background });
  const [name, turn] = tasks.defineTask.mock.lastCall;
  expect(background.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  const stop = onBackgroundTurn(() => new Promise((_, reject) => setImmediate(reject)));
  expect(await turn()).toBe(2);
  stop();
  expect(await turn()).toBe(1);
});

it.each([
  [['inactive', 'background', 'active'], 1],
  [['background', 'inactive', 'active'], 1],
  [['inactive', 'active'], 0],
])('for the app states %j, calls the foreground listener %i times', (states, expectedCount) => {
  const appState = { currentState: 'active', addEventListener: vi.fn() };
  const haptics = { NotificationFeedbackType: {} };
  const listener = vi.fn();
  createPhoneSystem({ device: {}, haptics, appState }).onForeground(listener);
  states.forEach(appState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('handles the haptics rejection on a device without a vibrator', () => {
  const haptics = {
    NotificationFeedbackType: { Success: 'success', Error: 'error' },
    notificationAsync: vi.fn().mockRejectedValue(new Error('No vibrator')),
  };
  createPhoneSystem({ device: {}, haptics }).vibrate('failure');
  expect(haptics.notificationAsync).toHaveBeenCalledWith('error');
});
