import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFontScaleLarge } from './font-scale';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { colors, size, space } from './theme';

interface Props {
  title: string;
  /** The title is a truck or ticket number. */
  large?: boolean;
  detail?: string | null;
  icon?: LucideIcon;
  /** Opposite the title: a badge or a figure. */
  aside?: ReactNode;
  /** Under the detail. */
  children?: ReactNode;
  selected?: boolean;
  onPress?(): void;
}

export function ListRow({ title, large, detail, icon, aside, children, selected, onPress }: Props) {
  const style = [styles.row, selected && styles.selected];
  const content = (
    <>
      {icon && !isFontScaleLarge() && <Icon of={icon} />}
      <View style={styles.words}>
        <View style={styles.first}>
          <Text kind={large ? 'title' : 'strong'}>{title}</Text>
          {typeof aside === 'string' ? <Text kind="strong">{aside}</Text> : aside}
        </View>
        {detail ? <Text color="softInk">{detail}</Text> : null}
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap onPress={onPress} aria-current={selected} style={[style, styles.leads]}>
      {content}
      <Icon of={ChevronRight} color="softInk" size={20} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.sheet,
  },
  leads: { paddingRight: space.s },
  selected: { backgroundColor: colors.blueTint },
  words: { flex: 1, gap: 2 },
  first: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
