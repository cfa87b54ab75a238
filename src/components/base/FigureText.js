import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../../constants/theme';
import { AppText } from './AppText';

// The approximate advance of Inter's bold glyphs, relative to the font size.
const GLYPH_WIDTHS = [
  { pattern: /[\s.,:iíjl]/, width: 0.33 },
  { pattern: /[frt]/, width: 0.42 },
  { pattern: /[mwMW%]/, width: 1 },
  { pattern: /[a-z]/, width: 0.62 },
  { pattern: /[A-Z]/, width: 0.76 },
];
const DIGIT_WIDTH = 0.67;

function estimateTextWidth(text) {
  return [...String(text)].reduce(
    (sum, character) =>
      sum +
      (GLYPH_WIDTHS.find(({ pattern }) => pattern.test(character))?.width ??
        DIGIT_WIDTH),
    0,
  );
}

/**
 * An amount on one line. It shrinks to the available width instead of being cut off. Figures of
 * equal width that list each other's text in `siblingTexts` get the same size.
 */
export function FigureText({
  variant = 'display',
  siblingTexts = [],
  children,
  ...props
}) {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textWidth = Math.max(
    ...[children, ...siblingTexts].map(estimateTextWidth),
  );
  const fittingSize = width / (textWidth * fontScale);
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
