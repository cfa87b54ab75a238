import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../../constants/theme';
import { AppText } from './AppText';

// The average advance of Inter's bold digits and separators, relative to the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

/** An amount on one line. It shrinks to the available width instead of being cut off. */
export function FigureText({ variant = 'display', children, ...props }) {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const fittingSize =
    width / (String(children).length * CHARACTER_WIDTH_RATIO * fontScale);
  const fontSize = Math.min(
    typography[variant].fontSize,
    fittingSize || Infinity,
  );

  return (
    <View
      style={[
        styles.container,
        { minHeight: typography[variant].lineHeight * fontScale },
      ]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        variant={variant}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.text, { fontSize }]}
        {...props}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  // A fixed line height never fits a frame that was rounded down, and iOS then shrinks the text to 4 pt.
  text: { lineHeight: undefined, includeFontPadding: false },
});
