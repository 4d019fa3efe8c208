import { expect, test as setup } from '@playwright/test';
import { runExpo } from '../../../dev/host/expo';
import { WEB_APP_DIRECTORY, WEB_BUILD_DIRECTORY } from './build-directory';

setup('the browser app builds', async () => {
  setup.setTimeout(600_000);
  process.env.EXPO_PUBLIC_BASE_MAP_URL = '/base-map.json';
  const args = ['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY];
  const { succeeded, output } = await runExpo(WEB_APP_DIRECTORY, args).ended;
  expect(succeeded, output).toBe(true);
});
