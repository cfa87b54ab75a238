import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { GradientFill } from './GradientFill';

export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <GradientFill borderRadius={size * 0.27} />
      <View>
        <Svg width={size} height={size} viewBox="-15 -15 78 78">
          <G
            fill="none"
            stroke={colors.onFill}
            strokeWidth={3.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M7 6h34c-1 5-5 7-9 7H16c-4 0-8-2-9-7zM24 13v5" />
            <Rect x={9} y={18} width={30} height={25} rx={7} />
            <Path d="M17 33a7 7 0 0 1 14 0M24 34l3-5" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
