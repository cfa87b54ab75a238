import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout } from '../../constants/layout';
import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { GradientFill } from '../base/GradientFill';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

const VARIANTS = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  secondary: { background: 'blueTint', foreground: 'blue' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  dangerSecondary: { background: 'dangerTint', foreground: 'danger' },
};

/** `requiresConnection` disables the button while the app is offline. */
export function Button({
  title,
  icon,
  variant = 'primary',
  flex,
  isBusy = false,
  isDisabled = false,
  requiresConnection = false,
  onPress,
}) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const { background, foreground } = VARIANTS[variant];
  const isPrimary = variant === 'primary';

  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      color={background}
      isDisabled={isDisabled || (requiresConnection && isOffline)}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, isPrimary && styles.primary, { flex }]}
    >
      {isPrimary && <GradientFill borderRadius={radii.control} />}
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <>
          {icon && !isLargeText && (
            <Icon icon={icon} color={foreground} size={20} />
          )}
          <AppText
            variant="button"
            color={foreground}
            align="center"
            style={layout.shrink}
          >
            {title}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { boxShadow: shadows.primary },
});
