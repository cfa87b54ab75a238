import { Pressable, StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Surface } from '../base/Surface';

export const TOOLTIP_HEIGHT = 28;

/** Covers a `BarChart` with a full-height button per bar, under the selected bar's tooltip. */
export function BarSelector({ tooltips, selectedIndex, left, onSelect }) {
  const tooltip = tooltips[selectedIndex];
  return (
    <View style={[StyleSheet.absoluteFill, { left }]}>
      <View style={styles.tooltipRow}>
        {Boolean(tooltip) && (
          <>
            {/* The spacers keep the tooltip over its bar and inside the chart. */}
            <View style={{ flexGrow: selectedIndex + 0.5 }} />
            <Surface color="text" style={styles.tooltip}>
              <AppText
                variant="badge"
                color="card"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {tooltip}
              </AppText>
            </Surface>
            <View style={{ flexGrow: tooltips.length - selectedIndex - 0.5 }} />
          </>
        )}
      </View>
      <View style={styles.buttons}>
        {tooltips.map((label, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={label}
            onPress={() => onSelect(index === selectedIndex ? null : index)}
            style={layout.fill}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltipRow: {
    height: TOOLTIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  buttons: { flex: 1, flexDirection: 'row' },
});
