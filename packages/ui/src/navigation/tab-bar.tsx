import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useSyncExternalStore } from 'react';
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

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: (typeof TABS)[number];
  selected: boolean;
}

// Memoized because the tab bar renders again whenever a screen opens or closes above it.
const Tab = memo(function Tab({ name, selected, navigation }: TabProps) {
  const color = selected ? 'blue' : 'softInk';
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon of={TAB_ICONS[name]} color={color} />
      <Text
        kind="hint"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={selected && styles.selectedName}
      >
        {name}
      </Text>
    </Tap>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const isKeyboardVisible = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  const wide = useWide();
  if (isKeyboardVisible) return null;
  if (wide) return <View style={[styles.homeBar, { height: insets.bottom }]} />;
  const selectedName = state.routes[state.index]?.name;
  return (
    <View role="navigation" aria-label="Main">
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {TABS.map((name) => (
          <Tab key={name} name={name} selected={name === selectedName} navigation={navigation} />
        ))}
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
