import { useState } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { colors, size, type Color } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?(): void;
  style?: ViewProps['style'];
  /** The fill while it is pressed or under the pointer. */
  pressedFill?: Color;
}

/** In a browser, Pressable takes the space bar for buttons only. */
const MISSES_SPACE: PressableProps['role'][] =
  Platform.OS === 'web' ? ['checkbox', 'radio', 'switch', 'tab'] : [];

/** Whatever can be tapped: large enough for a glove, and visibly pressed. */
export function Tap({ style, pressedFill = 'blueTint', role = 'button', ...rest }: Props) {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onKeyDown={(event) => {
        if (event.nativeEvent.key !== ' ' || !MISSES_SPACE.includes(role)) return;
        event.preventDefault();
        if (!rest.disabled) rest.onPress?.();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || hovered) && !rest.disabled && { backgroundColor: colors[pressedFill] },
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.target, outlineOffset: -2 } });
