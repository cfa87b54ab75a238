import { StyleSheet, View } from 'react-native';

import { printColors } from '../../constants/print';
import {
  getCellCount,
  getCellOrigin,
  getPixelSize,
} from '../../utils/labelPages';
import { PriceLabel } from './PriceLabel';

/**
 * One page of `buildLabelPages`. `scale` is the number of layout points per pixel at 300 dpi.
 * `hasGuides` outlines the cells for the screen.
 */
export function LabelPage({
  ref,
  items,
  day,
  format,
  scale,
  hasGuides = false,
  onLayout,
}) {
  function scaleSize(millimeterSize) {
    const { width, height } = getPixelSize(millimeterSize);
    return { width: width * scale, height: height * scale };
  }

  function renderCell(cellIndex) {
    const { left, top } = getCellOrigin(format, cellIndex);
    const item = items[cellIndex];
    return (
      <View
        key={cellIndex}
        style={[
          styles.cell,
          scaleSize(format.label),
          { left: left * scale, top: top * scale },
        ]}
      >
        {item && (
          <PriceLabel item={item} day={day} format={format} scale={scale} />
        )}
        {hasGuides && <View style={[StyleSheet.absoluteFill, styles.guide]} />}
      </View>
    );
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.page, scaleSize(format.page)]}
      onLayout={onLayout}
    >
      {Array.from({ length: getCellCount(format) }, (_, cellIndex) =>
        renderCell(cellIndex),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: printColors.paper },
  cell: { position: 'absolute' },
  guide: {
    borderColor: printColors.guide,
    borderRadius: 3,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
