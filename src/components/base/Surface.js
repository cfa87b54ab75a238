import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A view whose background is the theme colour `color`. */
export function Surface({ color = 'card', style, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: colors[color] }, style]} {...props} />
  );
}
