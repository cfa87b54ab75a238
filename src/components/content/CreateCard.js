import { StyleSheet } from 'react-native';

import { AddCircleIcon } from '../../assets/icons';
import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

/** The dashed card that starts a new record. It is disabled while offline. */
export function CreateCard({ title, onPress }) {
  const isOffline = useIsOffline();
  return (
    <Touchable
      color="card"
      borderColor="primary"
      isDisabled={isOffline}
      onPress={() => onPress()}
      style={styles.card}
    >
      <Icon icon={AddCircleIcon} color="primary" variant="Bold" />
      <AppText variant="bodyStrong" color="blue" style={layout.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
