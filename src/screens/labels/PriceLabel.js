import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { printColors } from '../../constants/print';
import { fonts } from '../../constants/theme';
import { useFormatter } from '../../hooks';
import { buildLabelBarcode, getPixelSize } from '../../utils/labelPages';

// Every dimension in this file is in pixels at 300 dpi.
const MARGIN_X = 36;
const MARGIN_Y = 22;
const FOOTER_HEIGHT = 36;
const BAR_HEIGHT_RATIO = 0.3;
const LINE_HEIGHT_RATIO = 1.2;

/** One printed label. `scale` is the number of layout points per pixel. */
export const PriceLabel = memo(function PriceLabel({
  item,
  day,
  format,
  scale,
}) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { width, height } = getPixelSize(format.label);
  const { code, bars, moduleCount, moduleWidth } = buildLabelBarcode(
    item,
    format,
  );
  const barcodeWidth = moduleCount * moduleWidth;
  const barHeight = Math.round(height * BAR_HEIGHT_RATIO);
  const footerTop = height - MARGIN_Y - FOOTER_HEIGHT;
  const barTop = footerTop - barHeight;
  const textWidth = width - 2 * MARGIN_X;

  const buildFrame = (left, top, frameWidth, frameHeight) => ({
    position: 'absolute',
    left: left * scale,
    top: top * scale,
    width: frameWidth * scale,
    height: frameHeight * scale,
  });

  return (
    <View
      style={[styles.label, { width: width * scale, height: height * scale }]}
    >
      <View
        style={[
          buildFrame(MARGIN_X, MARGIN_Y, textWidth, barTop - MARGIN_Y),
          styles.offer,
        ]}
      >
        <PrintText font={fonts.semiBold} size={42 * scale} numberOfLines={2}>
          {item.name}
        </PrintText>
        <View style={[styles.price, { gap: 12 * scale }]}>
          <PrintText font={fonts.bold} size={76 * scale} adjustsFontSizeToFit>
            {formatMoney(item.price)}
          </PrintText>
          <PrintText font={fonts.semiBold} size={36 * scale}>
            {t(`common.priceSuffixes.${item.unit}`)}
          </PrintText>
        </View>
      </View>
      {/* The view sets the size, because Svg truncates its own to whole points. */}
      <View
        style={buildFrame(
          Math.floor((width - barcodeWidth) / 2),
          barTop,
          barcodeWidth,
          barHeight,
        )}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${moduleCount} 1`}
          preserveAspectRatio="none"
        >
          <Path
            d={bars.map(bar => `M${bar.x} 0h${bar.width}v1H${bar.x}z`).join('')}
            fill={printColors.ink}
          />
        </Svg>
      </View>
      <View
        style={[
          buildFrame(MARGIN_X, footerTop, textWidth, FOOTER_HEIGHT),
          styles.footer,
        ]}
      >
        <PrintText size={26 * scale} adjustsFontSizeToFit>
          {code}
        </PrintText>
        <PrintText size={26 * scale}>{formatDate(day)}</PrintText>
      </View>
    </View>
  );
});

/** Text that ignores the theme and the phone's text size. */
function PrintText({ font = fonts.regular, size, ...props }) {
  const style = {
    fontFamily: font,
    fontSize: size,
    // With a fixed line height, iOS shrinks the text to 4 pt when its frame is rounded down.
    ...(props.adjustsFontSizeToFit
      ? { flexShrink: 1, includeFontPadding: false }
      : { lineHeight: size * LINE_HEIGHT_RATIO }),
  };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { backgroundColor: printColors.paper },
  offer: { justifyContent: 'center' },
  price: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
  text: { color: printColors.ink, textAlign: 'center' },
});
