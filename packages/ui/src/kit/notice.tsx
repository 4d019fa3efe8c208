import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_ICONS } from './badge';
import { Icon } from './icon';
import { Text } from './text';
import { colors, size, space, tones, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

interface Props {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string | null;
  /** Runs from edge to edge, above a list. */
  banner?: boolean;
  /** Buttons that deal with it. */
  children?: ReactNode;
}

export function Notice({ tone = 'blue', icon, title, message, banner, children }: Props) {
  const { ink, fill, edge } = tones[tone];
  const isOutcome = !banner && tone !== 'blue' && tone !== 'neutral';
  useAnnouncement(isOutcome ? [title, message].filter(Boolean).join('. ') : '');
  return (
    <View
      role={tone === 'red' || tone === 'amber' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        banner ? styles.banner : [styles.notice, { borderColor: colors[edge] }],
        { backgroundColor: colors[fill] },
      ]}
    >
      <View style={styles.statement}>
        <Icon of={icon ?? TONE_ICONS[tone]} color={ink} size={banner ? 20 : size.icon} />
        <View style={styles.words}>
          {title ? (
            <Text kind="strong" color={ink}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text kind={banner ? 'hint' : 'body'} color={ink}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.m, padding: space.m, borderWidth: size.rule, borderRadius: size.corner },
  banner: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
  },
  statement: { flexDirection: 'row', gap: space.s },
  words: { flex: 1, gap: 2 },
});
