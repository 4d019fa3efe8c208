import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createPhoneRoot } from '../../apps/phone/src/phone-root';
import { KeyUnavailableError } from '../../apps/phone/src/storage/phone-storage';

// A dialog's form starts a TanStack devtools interval that would outlive the test.
jest.useFakeTimers();
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

describe('the root, when the storage key is unavailable', () => {
  let openApp, startAnew;

  beforeEach(async () => {
    openApp = jest.fn(() => () => <Text>Sign in</Text>);
    openApp.mockImplementationOnce(() => {
      throw new KeyUnavailableError();
    });
    startAnew = jest.fn();
    const reporter = { report: jest.fn() };
    const Root = createPhoneRoot({ openApp, startAnew, reporter, onForeground: jest.fn() });
    await render(<Root />);
    expect(reporter.report).toHaveBeenCalledWith('storage', 'keyUnavailable');
  });

  it('opens the existing stores on a retry', async () => {
    await fireEvent.press(screen.getByText('Try again'));
    expect(screen.getByText('Sign in')).toBeVisible();
    expect(startAnew).not.toHaveBeenCalled();
  });

  it('creates new stores only after confirmation', async () => {
    await fireEvent.press(screen.getByText('Set up as a new phone'));
    expect(startAnew).not.toHaveBeenCalled();
    // A dialog ignores touches until the double-tap timeout has passed.
    await act(() => jest.runOnlyPendingTimers());
    await fireEvent.press(screen.getByText('Set up as new'));
    expect(await screen.findByText('Sign in')).toBeVisible();
    expect(startAnew).toHaveBeenCalledTimes(1);
  });
});
