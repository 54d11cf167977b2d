import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { IconName } from '@/constants/icons';
import { sizes, tints, type Palette, type Tint } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/use-theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Palette;
  /** Replaces color. */
  tint?: Tint;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'onSurfaceVariant', tint }: IconProps) {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={tint ? tints[tint] : colors[color]} />;
}
