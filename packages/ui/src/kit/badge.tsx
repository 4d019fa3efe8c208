import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { colors, size, space, tones, type Tone } from './theme';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Clock,
  blue: Info,
  green: CircleCheck,
  amber: TriangleAlert,
  red: OctagonAlert,
};

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** A status: a word, an icon and a colour. */
export const Badge = memo(function Badge({ label, tone, icon = TONE_ICONS[tone] }: BadgeProps) {
  const { ink, fill } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        <Icon of={icon} color={ink} size={16} />
        <Text kind="hint" color={ink} style={styles.word}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: size.corner,
  },
  word: { fontWeight: '700' },
});
