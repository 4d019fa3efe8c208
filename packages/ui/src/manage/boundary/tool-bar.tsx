import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BarFontScale } from '../../kit/font-scale';
import { Icon } from '../../kit/icon';
import { Tap } from '../../kit/tap';
import { Text } from '../../kit/text';
import { colors, size, space } from '../../kit/theme';
import { useAction } from '../../kit/use-action';

export function ToolBar({ children }: { children: ReactNode }) {
  return (
    <View style={styles.bar}>
      <BarFontScale>{children}</BarFontScale>
    </View>
  );
}

interface ToolProps {
  label: string;
  icon: LucideIcon;
  disabled?: boolean;
  onPress(): unknown;
}

export function Tool({ label, icon, disabled, onPress }: ToolProps) {
  const { run, busy } = useAction(onPress);
  return (
    <Tap onPress={run} disabled={disabled} aria-busy={busy} style={styles.tool}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.blue} style={styles.spinner} />
      ) : (
        <Icon of={icon} color={disabled ? 'rule' : 'blue'} />
      )}
      <Text
        kind="hint"
        align="center"
        color={disabled ? 'softInk' : 'blue'}
        style={!disabled && styles.offered}
      >
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.sheet },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRightWidth: size.rule,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
  },
  spinner: { height: size.icon },
  offered: { fontWeight: '700' },
});
