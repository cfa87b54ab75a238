import { StyleSheet, TextInput } from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  sizes,
  typography,
} from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** An unframed text input in the app's font. It fills the row that holds it. */
export function AppTextInput(props) {
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      style={[styles.input, { color: colors.text }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The surrounding frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
