import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Rule } from './layout';

/** Newest rows come first here, and must push the others down rather than arrive out of sight. */
const SHOW_NEW_ROWS = { disabled: true };

/** A long, ruled list. It needs a parent of fixed height, such as `<Screen scroll={false}>`. */
export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      ItemSeparatorComponent={Rule}
      ListFooterComponent={props.data?.length ? Rule : null}
      {...props}
    />
  );
}
