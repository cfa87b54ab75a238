import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 90 };
const DISABLED_OPACITY = 0.45;

/** The base of everything that can be pressed. `color` and `borderColor` are theme colours. */
export function Touchable({
  color = 'transparent',
  borderColor = 'transparent',
  isDisabled = false,
  pressedScale = 0.97,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * 0.25,
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[
        { backgroundColor: colors[color], borderColor: colors[borderColor] },
        style,
        feedbackStyle,
      ]}
      {...props}
    />
  );
}
