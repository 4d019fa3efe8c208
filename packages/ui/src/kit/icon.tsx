import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { colors, size as sizes, type Color } from './theme';

interface Props {
  of: LucideIcon;
  color?: Color;
  size?: number;
}

/** Always accompanies a label, so screen readers skip it. Memoized because an SVG renders slowly. */
export const Icon = memo(function Icon({ of: Shape, color = 'blue', size = sizes.icon }: Props) {
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={2.25} />
    </View>
  );
});
