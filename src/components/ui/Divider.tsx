import { StyleSheet, View } from 'react-native';

interface DividerProps {
  /** Distance from the leading edge, in points. */
  inset?: number;
}

export function Divider({ inset = 0 }: DividerProps) {
  return (
    <View className="bg-divider" style={{ height: StyleSheet.hairlineWidth, marginStart: inset }} />
  );
}
