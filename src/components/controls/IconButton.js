import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

/** `isTinted` gives it the height and background to stand beside a field. */
export function IconButton({
  icon,
  label,
  color = 'text',
  variant,
  size = 24,
  isTinted = false,
  isDisabled = false,
  requiresConnection = false,
  onPress,
}) {
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={label}
      color={isTinted ? 'blueTint' : 'transparent'}
      isDisabled={isDisabled || (requiresConnection && isOffline)}
      pressedScale={0.9}
      onPress={() => onPress()}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon
        icon={icon}
        color={isTinted ? 'blue' : color}
        size={size}
        variant={variant}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.control,
  },
});
