import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { colors, size as sizes, type Color } from './theme';

interface Props {
  of: LucideIcon;
  color?: Color;
  size?: number;
}

/** Always beside a word, so screen readers skip it. */
export function Icon({ of: Shape, color = 'blue', size = sizes.icon }: Props) {
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} strokeWidth={2.25} />
    </View>
  );
}
