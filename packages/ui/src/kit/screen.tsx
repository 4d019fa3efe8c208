import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarFontScale } from './font-scale';
import { RevealContext, useRevealer } from './reveal';
import { colors, size, space } from './theme';
import { useWide } from './use-wide';

export interface ScreenProps {
  children?: ReactNode;
  /** Docked at the bottom. */
  action?: ReactNode;
  /** Stays above the body: a search field or filters. */
  top?: ReactNode;
  /** False for a body that scrolls by itself or fills the screen. It then has no padding. */
  scroll?: boolean;
  /** How far it spreads in a wide window. */
  width?: 'column' | 'page' | 'full';
}

/** In a wide window, aligns `children` to the right instead of stretching them across the page. */
function PageAction({ children }: { children: ReactNode }) {
  return <View style={[styles.pageAction, useWide() && styles.widePageAction]}>{children}</View>;
}

/** The app's root makes room for the keyboard, so the docked action rises with it. */
export function Screen({ children, action, top, scroll = true, width = 'column' }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const { scroller, content, reveal } = useRevealer();
  const measure = [styles.measure, width !== 'full' && { maxWidth: size[width] }];
  const bar = [measure, styles.bar];
  const end = { paddingBottom: action ? 0 : bottom };

  return (
    <View style={styles.screen}>
      {top ? (
        <View style={styles.top}>
          <View style={bar}>
            <BarFontScale>{top}</BarFontScale>
          </View>
        </View>
      ) : null}
      {scroll ? (
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.stretch, end]}
          style={styles.scroller}
        >
          <View ref={content} collapsable={false} style={[measure, styles.body]}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </View>
        </ScrollView>
      ) : (
        <View style={[measure, styles.fill, end]}>{children}</View>
      )}
      {action ? (
        <View style={[styles.dock, { paddingBottom: bottom }]}>
          <View style={bar}>
            <BarFontScale>
              {width === 'page' ? <PageAction>{action}</PageAction> : action}
            </BarFontScale>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  measure: { width: '100%', alignSelf: 'center' },
  scroller: { outlineOffset: -2 },
  stretch: { flexGrow: 1 },
  fill: { flex: 1 },
  body: { flexGrow: 1, gap: space.l, padding: space.l },
  bar: { paddingHorizontal: space.l, paddingVertical: space.s, gap: space.s },
  pageAction: { gap: space.s },
  widePageAction: { alignSelf: 'flex-end', minWidth: 360, maxWidth: '100%' },
  top: { backgroundColor: colors.sheet, borderBottomWidth: size.rule, borderColor: colors.rule },
  dock: { backgroundColor: colors.sheet, borderTopWidth: size.rule, borderColor: colors.rule },
});
