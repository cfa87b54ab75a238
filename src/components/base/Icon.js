import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A decorative icon from `assets/icons` in a theme colour. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  variant = 'Linear',
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} variant={variant} />
    </View>
  );
}
