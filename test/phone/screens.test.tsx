import { screen, waitFor } from '@testing-library/react-native/pure';
import { Dimensions, View } from 'react-native';
import { SCREENS } from '../support/screens';
import { fillField, launchApp, pressText, waitForText } from './launch-app';
import { fakeNativeModules } from './native-modules';
import { forkServer } from './servers/fork-server';

const WINDOW = { width: 360, height: 640, scale: 2, fontScale: 1 };

const phone = fakeNativeModules();
Dimensions.set({ window: WINDOW, screen: WINDOW });
// FlashList renders rows only after it has measured a size.
View.prototype.measureLayout.mockImplementation((_, onSuccess) =>
  onSuccess(0, 0, WINDOW.width, WINDOW.height),
);
// These import native modules, so they load after the fakes are registered.
const navigation = jest.requireActual('@react-navigation/native');
const useLinking = jest.spyOn(jest.requireActual('@debris/ui/navigation/linking'), 'useLinking');
const { ALL_ROUTES } = jest.requireActual('@debris/ui/navigation/all-routes');
const { isTab } = jest.requireActual('@debris/ui/navigation/tabs');

/** React logs every render error here, including text outside a `Text` element. */
const consoleError = jest.spyOn(console, 'error');
let server, app;

function getRouteParams({ name }) {
  const { record } = SCREENS.find((row) => row.name === name);
  return record ? server.records[record] : {};
}

async function openRoute(route) {
  const { ref } = useLinking.mock.results.at(-1).value;
  const target = isTab(route.name)
    ? { name: 'Home', params: { screen: route.name } }
    : { name: route.name, params: getRouteParams(route) };
  const mounted = new Promise((resolve) => ref.addListener('state', resolve));
  ref.dispatch(navigation.CommonActions.reset({ routes: [target] }));
  await mounted;
  expect(ref.getCurrentRoute().name).toBe(route.name);
}

const countSpinners = () =>
  screen.container.queryAll(({ type }) => type === 'ActivityIndicator').length;

beforeAll(async () => {
  app = await launchApp();
  server = await forkServer('demo-project.ts');
  phone.network.loopbackUrl = server.url;
  await fillField('E-mail', server.email);
  await fillField('Password', server.password);
  await pressText('Sign in');
  await pressText(/Coquina County/);
  await app.getClient().sync.syncNow();
});

afterAll(async () => {
  await app.stop();
  await server.stop();
  phone.disk.remove();
});

afterEach(() => consoleError.mockClear());

// `beforeAll` has already used the sign-in screen.
it.each(ALL_ROUTES.filter(({ when }) => when !== 'signedOut'))('renders $name', async (route) => {
  await openRoute(route);
  await waitFor(() => expect(countSpinners()).toBe(0));

  expect(screen.queryAllByText(/could not be|role cannot open/)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});

it('pairs a printer from the scan results', async () => {
  await openRoute(ALL_ROUTES.find(({ name }) => name === 'PrinterSetup'));
  await pressText('Find printers');
  await pressText(phone.ble.device.name);
  await waitForText('Printer paired');

  expect(app.getClient().printing.store.getState().printer).toEqual(phone.ble.device);
});
