import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isFontScaleLarge } from './font-scale';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { colors, size, space, type Color } from './theme';
import { useAction } from './use-action';

interface Look {
  ink: Color;
  pressed: Color;
  fill?: Color;
  edge?: Color;
}

const LOOKS = {
  main: { ink: 'sheet', fill: 'blue', edge: 'blue', pressed: 'deepBlue' },
  outline: { ink: 'blue', fill: 'sheet', edge: 'blue', pressed: 'blueTint' },
  danger: { ink: 'red', fill: 'sheet', edge: 'red', pressed: 'redTint' },
  quiet: { ink: 'blue', pressed: 'blueTint' },
} satisfies Record<string, Look>;
const DISABLED: Look = { ink: 'softInk', fill: 'ground', edge: 'rule', pressed: 'ground' };

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending the button is busy. A failure is shown in a dialog. */
  onPress(): unknown;
  kind?: keyof typeof LOOKS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a Row's width with its neighbours. */
  grow?: boolean;
}

export function Button({ label, kind = 'outline', icon, disabled, grow, ...props }: ButtonProps) {
  const action = useAction(props.onPress);
  const busy = props.busy || action.busy;
  const look: Look = disabled ? DISABLED : LOOKS[kind];
  return (
    <Tap
      onPress={busy ? undefined : action.run}
      disabled={disabled}
      aria-busy={busy}
      pressedFill={look.pressed}
      style={[
        styles.button,
        grow && styles.grow,
        look.fill && { backgroundColor: colors[look.fill] },
        look.edge && { borderColor: colors[look.edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.ink]} />
      ) : (
        icon && !isFontScaleLarge() && <Icon of={icon} color={look.ink} size={22} />
      )}
      <Text kind="strong" color={look.ink} align="center" style={kind === 'main' && styles.main}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: LucideIcon;
  color?: Color;
}

export function IconButton({ label, icon, onPress, disabled, color = 'blue' }: IconButtonProps) {
  const { run } = useAction(onPress);
  return (
    <Tap
      aria-label={label}
      onPress={run}
      disabled={disabled}
      pressedFill={color === 'sheet' ? 'deepBlue' : 'blueTint'}
      style={styles.square}
    >
      <Icon of={icon} color={disabled ? 'rule' : color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderWidth: size.edge,
    borderColor: 'transparent',
    borderRadius: size.corner,
  },
  grow: { flexGrow: 1 },
  main: { fontSize: 19 },
  square: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.corner,
  },
});
