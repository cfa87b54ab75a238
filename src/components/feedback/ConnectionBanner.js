import { StyleSheet } from 'react-native';

import { layout } from '../../constants/layout';
import { radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Surface } from '../base/Surface';
import { Touchable } from '../base/Touchable';

/** The dark bar above every screen while the app is offline or syncing. */
export function ConnectionBanner({
  icon,
  title,
  message,
  badgeTitle,
  onPress,
}) {
  return (
    <Touchable
      aria-live="polite"
      color="banner"
      pressedScale={1}
      onPress={onPress}
      style={styles.banner}
    >
      <Icon icon={icon} color="onFill" size={20} />
      <AppText variant="label" color="onFill" style={layout.fill}>
        {title}{' '}
        <AppText variant="caption" color="onFill">
          {message}
        </AppText>
      </AppText>
      {Boolean(badgeTitle) && (
        <Surface color="orangeFill" style={styles.badge}>
          <AppText variant="badge" color="onOrangeFill">
            {badgeTitle}
          </AppText>
        </Surface>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
