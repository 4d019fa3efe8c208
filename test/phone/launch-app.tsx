import { configure, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { AppRegistry } from 'react-native';

configure({ asyncUtilTimeout: 30_000 });
// Real timers and a real server update the screens outside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

export const waitForText = (text) => screen.findAllByText(text);
export const pressText = async (text) => fireEvent.press((await waitForText(text)).at(-1));
export const fillField = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Loads the production entry and mounts its root. Call `fakeNativeModules` first. */
export async function launchApp() {
  const createClient = jest.spyOn(jest.requireActual('@debris/client/client'), 'createClient');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/phone/src/main');
  // Expo registers a placeholder first.
  const Root = registerComponent.mock.lastCall[1]();
  await render(<Root />);

  const getClient = () => createClient.mock.results[0]?.value;
  return {
    getClient,
    /** Resets navigation and keeps the client, as Android does when it recreates the activity. */
    async remountRoot() {
      await screen.unmount();
      await render(<Root />);
    },
    async stop() {
      await screen.unmount();
      getClient()?.stop();
    },
  };
}
