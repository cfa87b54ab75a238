import { StyleSheet } from 'react-native';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
});

// FlashList would otherwise hold the first row in position and hide newer rows above it.
export const FREE_SCROLL_POSITION = { disabled: true };
