import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryChart } from 'victory-native';

import { fonts } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';

const PADDING = { top: 8, right: 0, bottom: 22, left: 38 };
const MAX_BAR_WIDTH = 30;
const MAX_BAR_RADIUS = 6;
const MIN_LABEL_WIDTH = 20;

/**
 * @param {object} props
 * @param {{ label: string, value: number, isHighlighted?: boolean }[]} props.bars
 * @param {string} props.label Describes the chart to screen readers.
 */
export function BarChart({ bars, label, height = 112 }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);

  const slotWidth = (width - PADDING.left) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.62);
  const labelStep = Math.ceil(MIN_LABEL_WIDTH / slotWidth);
  const axis = { stroke: colors.transparent };
  const tickLabels = {
    fill: colors.muted,
    fontFamily: fonts.regular,
    fontSize: 11,
    padding: 6,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.chart, { height }]}
    >
      {width > 0 && (
        <VictoryChart
          width={width}
          height={height}
          padding={PADDING}
          domain={{ x: [0.5, bars.length + 0.5] }}
        >
          <VictoryAxis
            dependentAxis
            crossAxis={false}
            tickCount={3}
            tickFormat={value =>
              value >= 1000
                ? `${formatNumber(value / 1000)}K`
                : formatNumber(value)
            }
            style={{ axis, tickLabels, grid: { stroke: colors.divider } }}
          />
          <VictoryAxis
            tickValues={bars.map((_, index) => index + 1)}
            tickFormat={(_, index) =>
              index % labelStep === 0 ? bars[index].label : ''
            }
            style={{ axis, tickLabels }}
          />
          <VictoryBar
            data={bars.map((bar, index) => ({
              x: index + 1,
              y: bar.value,
              isHighlighted: bar.isHighlighted,
            }))}
            barWidth={barWidth}
            dataComponent={<RoundedBar color={colors.primary} />}
          />
        </VictoryChart>
      )}
    </View>
  );
}

// Victory's own rounded corners produce an invalid path for a bar shorter than the radius.
function RoundedBar({ x, y, y0, barWidth, datum, color }) {
  const height = Math.abs(y0 - y);
  return (
    <Rect
      x={x - barWidth / 2}
      y={Math.min(y, y0)}
      width={barWidth}
      height={height}
      rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, height / 2)}
      fill={color}
      fillOpacity={datum.isHighlighted ? 1 : 0.35}
    />
  );
}

const styles = StyleSheet.create({
  // Victory's container would otherwise claim the touch and stop the screen from scrolling.
  chart: { pointerEvents: 'none' },
});
