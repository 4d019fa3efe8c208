import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity } from 'react';
import { Platform } from 'react-native';
import { Rule } from './layout';

/** Newest rows come first here, and must push the others down rather than arrive out of sight. */
const SHOW_NEW_ROWS = { disabled: true };

/** FlashList's default on phones. Its browser default is double, which mounts more rows. */
const DRAW_DISTANCE = 250;

/** A long, ruled list. It needs a parent of fixed height, such as `<Screen scroll={false}>`. */
export function List<Item>(props: FlashListProps<Item>) {
  // A browser gives the rows of a covered screen no height, so FlashList would draw them all.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={covered ? 'hidden' : 'visible'}>
      <FlashList
        tabIndex={0}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        ItemSeparatorComponent={Rule}
        ListFooterComponent={props.data?.length ? Rule : null}
        {...props}
      />
    </Activity>
  );
}
