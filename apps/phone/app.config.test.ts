import { afterEach, expect, it, vi } from 'vitest';
import config from './app.config';

afterEach(() => void vi.unstubAllEnvs());

it.each([
  ['EXPO_PUBLIC_SERVER_URL', 'http://debris.example.org'],
  ['EXPO_PUBLIC_SERVER_URL', 'debris.example.org'],
  ['EXPO_PUBLIC_BASE_MAP_URL', 'http://maps.example.org/style.json'],
  ['EXPO_PUBLIC_SENTRY_DSN', 'https://'],
])('stops the build when %s is %s', (name, value) => {
  vi.stubEnv(name, value);
  expect(config).toThrow(`${name} must be an address that starts with https://`);
});

it('builds in the server’s origin, and no base map or monitoring unless they are set', () => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', ' https://Debris.example.org/ ');
  expect(config().extra.settings).toEqual({
    serverUrl: 'https://debris.example.org',
    baseMapUrl: '',
    sentryDsn: '',
  });
});
