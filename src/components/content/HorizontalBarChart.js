import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import { MAX_FONT_SCALE, spacing, typography } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { TableRow } from './DataTable';

const BAR_THICKNESS = 8;
const ROW_GAP = spacing.md;

/**
 * A table with a bar under each row. It grows with its rows, so any number of them stays legible.
 *
 * @param {object} props
 * @param {{ cells: string[], value: number }[]} props.rows `cells` are those of a `TableRow`.
 *   `value` is not negative.
 * @param {string} [props.color] A theme colour.
 */
export function HorizontalBarChart({ rows, color = 'indigo' }) {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);

  const barOffset =
    Math.ceil(typography.body.lineHeight * fontScale) + spacing.xs;
  const rowHeight = barOffset + BAR_THICKNESS + ROW_GAP;
  const height = rowHeight * rows.length;
  const maxValue = Math.max(0, ...rows.map(row => row.value));

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.chart]}>
          <Svg width={width} height={height}>
            <VictoryBar
              horizontal
              standalone={false}
              width={width}
              height={height}
              padding={0}
              domain={{ x: [0, rows.length], y: [0, maxValue || 1] }}
              data={rows.map((row, index) => ({
                x: rows.length - index,
                y: row.value,
              }))}
              dataComponent={
                <TrackedBar
                  offset={barOffset}
                  trackWidth={width}
                  color={colors[color]}
                  trackColor={colors.mutedTint}
                />
              }
            />
          </Svg>
        </View>
      )}
      {rows.map((row, index) => (
        <View key={index} style={{ height: rowHeight }}>
          <TableRow cells={row.cells} variant="bar" />
        </View>
      ))}
    </View>
  );
}

/** Victory passes the bar's end as `x` and the top of its row as `y`. */
function TrackedBar({ x, y, datum, offset, trackWidth, color, trackColor }) {
  const shape = { y: y + offset, height: BAR_THICKNESS, rx: BAR_THICKNESS / 2 };
  return (
    <>
      <Rect {...shape} width={trackWidth} fill={trackColor} />
      {datum.y > 0 && (
        <Rect {...shape} width={Math.max(x, BAR_THICKNESS)} fill={color} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
});
