import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TONE_ICONS } from './badge';
import { IconButton } from './button';
import { DialogOutletContext } from './dialogs';
import { BAR_MAX_FONT_SCALE, BarFontScale, MaxFontScaleContext } from './font-scale';
import { Icon } from './icon';
import { InlineOverlay, ModalOverlay } from './overlay';
import { RevealContext, useRevealer } from './reveal';
import { Heading } from './text';
import { colors, size, space, tones, type Tone } from './theme';
import { useWide } from './use-wide';

interface Props {
  title: string;
  onClose(): void;
  tone?: Tone;
  /** False when one of its own buttons closes it. */
  closeButton?: boolean;
  /** Covers its parent view instead of opening a native modal. */
  inline?: boolean;
  width?: 'dialog' | 'column' | 'page';
  /** Stays above the scrolling body. */
  top?: ReactNode;
  /** Docked under it. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Covers the screen while it is mounted: under the thumb on a phone, centred in a wide window. */
export function Sheet(props: Props) {
  const { title, onClose, tone, closeButton = true, width = 'dialog', top, action } = props;
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const { scroller, content, reveal } = useRevealer();
  const { ink, fill } = tones[tone ?? 'blue'];
  const Overlay = props.inline ? InlineOverlay : ModalOverlay;
  const safeArea = {
    paddingTop: insets.top + space.xl,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.container, safeArea, wide && styles.centred]}>
          <View style={[styles.sheet, { maxWidth: size[width], paddingBottom: insets.bottom }]}>
            <View style={[styles.head, { backgroundColor: colors[fill] }]}>
              {tone && <Icon of={TONE_ICONS[tone]} color={ink} size={28} />}
              <Heading color={ink} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.title}>
                {title}
              </Heading>
              {closeButton && <IconButton label="Close" icon={X} color={ink} onPress={onClose} />}
            </View>
            {top ? (
              <View style={styles.top}>
                <BarFontScale>{top}</BarFontScale>
              </View>
            ) : null}
            <ScrollView
              ref={scroller}
              tabIndex={closeButton ? 0 : undefined}
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
            >
              <View
                ref={content}
                collapsable={false}
                style={props.children ? styles.body : styles.gap}
              >
                {/* A sheet that is opened from a bar must not inherit the bar's limit. */}
                <MaxFontScaleContext value={undefined}>
                  <RevealContext value={reveal}>{props.children}</RevealContext>
                </MaxFontScaleContext>
              </View>
            </ScrollView>
            {action ? (
              <View style={styles.action}>
                <BarFontScale>{action}</BarFontScale>
              </View>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      {use(DialogOutletContext)}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', padding: space.xl },
  sheet: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.l },
  title: { flex: 1, paddingVertical: 14, paddingRight: space.l },
  top: { padding: space.l, paddingBottom: 0 },
  scroller: { flexGrow: 0 },
  body: { padding: space.l, gap: space.l },
  gap: { height: space.l },
  action: { padding: space.l, paddingTop: space.xs, gap: space.s },
});
