import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { gradients } from '../../constants/theme';

/** Fills its parent with a gradient. Render it as the parent's first child. */
export function GradientFill({
  colors = gradients.blue,
  borderRadius,
  isVertical = false,
}) {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2={isVertical ? '0' : '1'}
            y2="1"
          >
            <Stop offset="0" stopColor={colors[0]} />
            <Stop offset="1" stopColor={colors[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
