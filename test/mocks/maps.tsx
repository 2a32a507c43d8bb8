import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const Marker = 'Marker';
export const UrlTile = 'UrlTile';

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion: jest.fn() }));
  return <View testID="native-map" {...props} />;
}
