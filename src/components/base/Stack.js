import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** Lays out children vertically. `gap` is a key of `spacing`. */
export function Column({ gap, align, flex, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align, flex }, style]}
      {...props}
    />
  );
}

/** Lays out children horizontally. `gap` is a key of `spacing`. */
export function Row({
  gap = 'md',
  align = 'center',
  justify,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
