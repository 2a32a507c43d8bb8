import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decorative: the control or text next to it carries the accessibility label. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
