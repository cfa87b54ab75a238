import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { VictoryAxis, VictoryBar, VictoryChart } from 'victory-native';

import { fonts } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { calculateTicks, formatTick } from '../../utils/chartAxis';
import { BarSelector, TOOLTIP_HEIGHT } from './BarSelector';

const MAX_BAR_WIDTH = 30;
const MAX_BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 2;
const LABEL_FONT_SIZE = 11;
const LABEL_PADDING = 6;
// An upper estimate, because SVG text cannot be measured before it is drawn.
const CHARACTER_WIDTH = 7;

/**
 * @param {object} props
 * @param {{ label: string, value: number, isHighlighted?: boolean, tooltip?: string }[]} props.bars
 *   Bars with a `tooltip` can be tapped to show it.
 * @param {string} props.label Describes the chart to screen readers.
 * @param {string} [props.color] The theme colour of the bars that are not negative.
 */
export function BarChart({ bars, label, color = 'primary', height = 112 }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);

  const isSelectable = bars.some(bar => bar.tooltip);
  const ticks = calculateTicks(bars.map(bar => bar.value));
  const tickTexts = ticks.map(tick => formatTick(tick, formatNumber));
  const padding = {
    top: isSelectable ? TOOLTIP_HEIGHT : 8,
    right: 0,
    bottom: 22,
    left: estimateLabelWidth(tickTexts) + 2,
  };
  const slotWidth = (width - padding.left) / bars.length;
  const axis = { stroke: colors.transparent };
  const tickLabels = {
    fill: colors.muted,
    fontFamily: fonts.regular,
    fontSize: LABEL_FONT_SIZE,
    padding: LABEL_PADDING,
  };
  const data = bars.map((bar, index) => ({
    x: index + 1,
    y: bar.value,
    color: colors[bar.value < 0 ? 'danger' : color],
    isHighlighted:
      selectedIndex === null ? bar.isHighlighted : index === selectedIndex,
  }));

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.chart, { height }]}
      >
        {width > 0 && (
          <VictoryChart
            width={width}
            height={height}
            padding={padding}
            domain={{
              x: [0.5, bars.length + 0.5],
              y: [ticks[0], ticks[ticks.length - 1]],
            }}
          >
            <VictoryAxis
              dependentAxis
              crossAxis={false}
              tickValues={ticks}
              tickFormat={tickTexts}
              style={{ axis, tickLabels, grid: { stroke: colors.divider } }}
            />
            <VictoryAxis
              orientation="bottom"
              offsetY={padding.bottom}
              tickValues={data.map(({ x }) => x)}
              tickFormat={selectAxisLabels(bars, slotWidth)}
              style={{ axis, tickLabels }}
            />
            <VictoryBar
              data={data}
              barWidth={Math.min(MAX_BAR_WIDTH, slotWidth * 0.62)}
              dataComponent={<RoundedBar />}
            />
          </VictoryChart>
        )}
      </View>
      {isSelectable && (
        <BarSelector
          tooltips={bars.map(bar => bar.tooltip)}
          selectedIndex={selectedIndex}
          left={padding.left}
          onSelect={setSelectedIndex}
        />
      )}
    </View>
  );
}

function estimateLabelWidth(texts) {
  const characterCount = Math.max(...texts.map(text => text.length));
  return characterCount * CHARACTER_WIDTH + LABEL_PADDING;
}

/** Blanks the labels that would overlap a neighbour or cross the chart's right edge. */
function selectAxisLabels(bars, slotWidth) {
  const labelWidth = estimateLabelWidth(bars.map(bar => bar.label));
  const step = Math.ceil(labelWidth / slotWidth);
  return bars.map((bar, index) => {
    const distanceToEdge = (bars.length - index - 0.5) * slotWidth;
    const isInside = distanceToEdge >= (labelWidth - LABEL_PADDING) / 2;
    return index % step === 0 && isInside ? bar.label : '';
  });
}

// Victory's own rounded corners produce an invalid path for a bar shorter than the radius.
function RoundedBar({ x, y, y0, barWidth, datum }) {
  const { isDark } = useTheme();
  const mutedOpacity = isDark ? 0.65 : 0.35;
  const height = datum.y === 0 ? 0 : Math.max(Math.abs(y0 - y), MIN_BAR_HEIGHT);
  return (
    <Rect
      x={x - barWidth / 2}
      y={datum.y < 0 ? y0 : y0 - height}
      width={barWidth}
      height={height}
      rx={Math.min(MAX_BAR_RADIUS, barWidth / 3, height / 2)}
      fill={datum.color}
      fillOpacity={datum.isHighlighted ? 1 : mutedOpacity}
    />
  );
}

const styles = StyleSheet.create({
  // Victory's container would otherwise claim the touch and stop the screen from scrolling.
  chart: { pointerEvents: 'none' },
});
