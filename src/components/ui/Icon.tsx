import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useTheme';

const PUSHPIN_PATH = 'M15 3l6 6-1.5 1-1-.3-3.7 3.7.2 4.1-1.5 1.5L5 10.5 6.5 9l4.1.2 3.7-3.7-.3-1z';
const NEEDLE_PATH = 'M9.2 14.8 3.5 20.5';
const KEYBOARD_PATH =
  'M4.5 5.5h15a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2h-15a2 2 0 0 1-2-2v-9a2 2 0 0 1 2-2z' +
  'M6 9.2h.6M9.8 9.2h.6M13.6 9.2h.6M17.4 9.2h.6M6 12h.6M9.8 12h.6M13.6 12h.6M17.4 12h.6M8 15.2h8';

/** Glyphs that Ionicons lacks, on a 24-point grid. */
const CUSTOM_GLYPHS = {
  pushpin: { path: PUSHPIN_PATH + NEEDLE_PATH, isFilled: true },
  'pushpin-outline': { path: PUSHPIN_PATH + NEEDLE_PATH, isFilled: false },
  'keyboard-outline': { path: KEYBOARD_PATH, isFilled: false },
};

type CustomIconName = keyof typeof CUSTOM_GLYPHS;
export type IconName = keyof typeof Ionicons.glyphMap | CustomIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

function isCustomIcon(name: IconName): name is CustomIconName {
  return name in CUSTOM_GLYPHS;
}

/** Decorative: the control or text next to it carries the accessibility label. */
export function Icon({ name, size = 22, tone = 'primary' }: IconProps) {
  const color = useThemeColors()[tone];
  if (!isCustomIcon(name)) return <Ionicons name={name} size={size} color={color} aria-hidden />;

  const { path, isFilled } = CUSTOM_GLYPHS[name];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={path}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
