import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '../kit/icon';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { colors, size, space } from '../kit/theme';
import { useWide } from '../kit/use-wide';
import { TAB_ICONS, TABS } from './tabs';

function watchKeyboard(onChange: () => void) {
  const shown = Keyboard.addListener('keyboardDidShow', onChange);
  const hidden = Keyboard.addListener('keyboardDidHide', onChange);
  return () => [shown, hidden].forEach((listener) => listener.remove());
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const typing = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const wide = useWide();
  if (typing) return null;
  if (wide) return <View style={[styles.homeBar, { height: insets.bottom }]} />;
  return (
    <View role="navigation" aria-label="Main">
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map((name) => {
          const selected = state.routes[state.index]?.name === name;
          const ink = selected ? 'blue' : 'softInk';
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon of={TAB_ICONS[name]} color={ink} />
              <Text
                kind="hint"
                color={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={selected && styles.selectedName}
              >
                {name}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  homeBar: { backgroundColor: colors.sheet },
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.sheet,
    borderTopWidth: size.rule,
    borderColor: colors.rule,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -size.rule,
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.blue, backgroundColor: colors.blueTint },
  selectedName: { fontWeight: '700' },
});
