import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Surface } from '../base/Surface';

/** The bordered box around an input. */
export function InputFrame({
  color = 'input',
  isFocused = false,
  isInvalid = false,
  children,
}) {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.border;
  return (
    <Surface
      color={color}
      style={[
        styles.frame,
        { borderColor: isInvalid ? colors.danger : validColor },
      ]}
    >
      {children}
    </Surface>
  );
}

/** Holds an `IconButton` at the end of the frame, outside of the frame's padding. */
export function InputAccessory({ children }) {
  return (
    <Surface color="transparent" style={styles.accessory}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  accessory: { marginRight: -spacing.md },
});
