import { Button } from '@debris/ui/kit/button';
import { DialogHost } from '@debris/ui/kit/dialog-host';
import { FieldError } from '@debris/ui/kit/labelled';
import { Notice } from '@debris/ui/kit/notice';
import { Sheet } from '@debris/ui/kit/sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

// A dialog's form starts a TanStack devtools interval that would outlive the test.
jest.useFakeTimers();
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const isIos = Platform.OS === 'ios';

describe('a dialog opened from a sheet', () => {
  beforeEach(async () => {
    await render(
      <Sheet title="Device" onClose={() => {}}>
        <Button label="Sign out" onPress={() => Promise.reject(new Error('No signal'))} />
      </Sheet>,
      { wrapper: DialogHost },
    );
    await fireEvent.press(screen.getByText('Sign out'));
    await screen.findByText('No signal');
  });

  it('opens a second native modal only on Android', () => {
    expect(screen.container.queryAll(({ type }) => type === 'Modal')).toHaveLength(isIos ? 1 : 2);
  });

  it('returns to the sheet when dismissed', async () => {
    await fireEvent.press(screen.getByText('OK'));
    expect(screen.queryByText('No signal')).toBeNull();
    expect(screen.getByText('Sign out')).toBeVisible();
  });
});

it.each([
  ['a field error', <FieldError message="Required" />, 'Required'],
  [
    'a failure notice',
    <Notice tone="red" title="Not saved" message="Retry." />,
    'Not saved. Retry.',
  ],
])('announces %s explicitly only on iOS, which has no live regions', async (_, element, text) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await render(element);
  expect(announce.mock.calls).toEqual(isIos ? [[text, { queue: true }]] : []);
});
