import { Image } from 'expo-image';

import { ARTWORK, type ArtworkName } from '@/constants/artwork';

interface ArtworkProps {
  name: ArtworkName;
  size?: number;
}

/** A decorative illustration. */
export function Artwork({ name, size = 88 }: ArtworkProps) {
  return (
    <Image source={ARTWORK[name]} style={{ width: size, height: size }} accessibilityLabel="" />
  );
}
