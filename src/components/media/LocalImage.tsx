import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';

interface LocalImageProps {
  uri: string;
  contentFit?: ImageContentFit;
}

/** Fills its parent with a photo that is not uploaded yet. */
export function LocalImage({ uri, contentFit = 'cover' }: LocalImageProps) {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit={contentFit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
