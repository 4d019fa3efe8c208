import { createContext, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

/** The maximum font scale in a bar that does not scroll, so that the body keeps most of the height. */
export const BAR_MAX_FONT_SCALE = 1.3;

const LARGE_FONT_SCALE = 1.2;

/** The maximum font scale of descendant text and inputs; undefined for no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function BarFontScale({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** True if labels need the width that decorative icons would take. */
export const isFontScaleLarge = () => PixelRatio.getFontScale() > LARGE_FONT_SCALE;
