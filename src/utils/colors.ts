import { AVATAR_COLORS, SENDER_NAME_COLORS, type ColorScheme } from '@/constants/theme';

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65_521;

function selectColor(colors: readonly [string, ...string[]], id: string): string {
  const hash = [...id].reduce(
    (sum, character) => (sum * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return colors[hash % colors.length] ?? colors[0];
}

export function getAvatarColor(id: string): string {
  return selectColor(AVATAR_COLORS, id);
}

/** Returns a text colour in the same hue as `getAvatarColor(userId)`. */
export function getSenderNameColor(userId: string, scheme: ColorScheme): string {
  return selectColor(SENDER_NAME_COLORS[scheme], userId);
}
