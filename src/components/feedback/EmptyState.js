import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column } from '../base/Stack';
import { Surface } from '../base/Surface';

/** An icon, a title and one line of help. `children` are the buttons of the next action. */
export function EmptyState({ icon, tone = 'blue', title, message, children }) {
  const circleSize = useIsShortScreen() ? 88 : 120;

  return (
    <Column gap="sm" align="center" style={styles.container}>
      <Surface
        color={`${tone}Tint`}
        style={[styles.circle, { width: circleSize, height: circleSize }]}
      >
        <Icon icon={icon} color={tone} size={circleSize / 2} variant="Bulk" />
      </Surface>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
      <Column gap="md" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: spacing.xl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
});
