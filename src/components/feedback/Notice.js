import { StyleSheet } from 'react-native';

import { ArrowRight2Icon, Warning2Icon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Surface } from '../base/Surface';
import { Touchable } from '../base/Touchable';

/** A tinted line that needs attention. With `onPress` it leads to where it can be resolved. */
export function Notice({
  message,
  tone = 'warning',
  icon = Warning2Icon,
  onPress,
}) {
  const content = (
    <>
      <Icon icon={icon} color={tone} size={20} variant="Bold" />
      <AppText variant="label" color={tone} style={layout.fill}>
        {message}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      color={`${tone}Tint`}
      onPress={() => onPress()}
      style={styles.notice}
    >
      {content}
      <Icon icon={ArrowRight2Icon} color={tone} size={16} />
    </Touchable>
  ) : (
    <Surface
      accessible
      role="alert"
      aria-live="polite"
      color={`${tone}Tint`}
      style={styles.notice}
    >
      {content}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
