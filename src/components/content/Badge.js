import { StyleSheet } from 'react-native';

import { layout } from '../../constants/layout';
import { radii, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Surface } from '../base/Surface';

export function Badge({ title, tone = 'blue', hasDot = false }) {
  return (
    <Surface color={`${tone}Tint`} style={styles.badge}>
      {hasDot && <Surface color={tone} style={styles.dot} />}
      <AppText variant="badge" color={tone} style={layout.shrink}>
        {title}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
});
