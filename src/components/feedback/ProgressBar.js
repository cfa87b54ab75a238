import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import { Surface } from '../base/Surface';

export function ProgressBar({ label, completedCount, totalCount }) {
  const percent = Math.round((100 * completedCount) / (totalCount || 1));
  return (
    <Surface
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      color="track"
      style={styles.bar}
    >
      <Surface color="primary" style={[styles.bar, { width: `${percent}%` }]} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
