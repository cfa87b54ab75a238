import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { Surface } from './Surface';

export function Divider() {
  return <Surface color="divider" style={styles.divider} />;
}

/** Drawn as SVG, because iOS cannot dash the border of a single side. */
export function DashedDivider() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          y1="1"
          x2="100%"
          y2="1"
          stroke={colors.border}
          strokeDasharray="4 3"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
