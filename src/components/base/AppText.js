import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** `variant` is a key of `typography`, and `color` a key of the theme's colours. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
