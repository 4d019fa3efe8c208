import { StackActions } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../app/use-session';
import { IconButton } from '../kit/button';
import { BAR_MAX_FONT_SCALE } from '../kit/font-scale';
import { Ruler } from '../kit/ruler';
import { Heading } from '../kit/text';
import { colors, size, space } from '../kit/theme';
import { useWide } from '../kit/use-wide';
import { useNav, type Route } from './route';
import { homeOf } from './stage';
import { SyncIndicator } from './sync-indicator';
import { isTab } from './tabs';

export const Header = memo(function Header({ route, title }: { route: Route; title: string }) {
  const nav = useNav();
  const session = useSession();
  const wide = useWide();
  const home = homeOf(session);
  const besideBar = wide && session.user !== null;
  const inSideBar = besideBar && route.menu?.in.some((m) => m === 'office' || m === 'manage');
  const leadsBack = !isTab(route.name) && route.name !== home && !inSideBar;
  const ink = besideBar ? 'blue' : 'sheet';
  // A screen that was opened by its address may have nothing under it.
  const goBack = () => (nav.canGoBack() ? nav.goBack() : nav.dispatch(StackActions.replace(home)));

  return (
    <View role="banner" style={[styles.header, besideBar && styles.white]}>
      {leadsBack && <IconButton label="Back" icon={ArrowLeft} color={ink} onPress={goBack} />}
      <Heading
        level={1}
        color={ink}
        numberOfLines={2}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[styles.title, !leadsBack && styles.first]}
      >
        {title}
      </Heading>
      {session.current && (besideBar || isTab(route.name)) && <SyncIndicator color={ink} />}
      <Ruler />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.blue,
  },
  white: {
    minHeight: 72,
    backgroundColor: colors.sheet,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
  },
  first: { paddingLeft: space.l },
  title: { flex: 1, paddingVertical: space.s, paddingRight: space.s },
});
