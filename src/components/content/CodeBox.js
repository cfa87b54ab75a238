import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Surface } from '../base/Surface';

const MAX_LARGE_CODE_LENGTH = 10;

/** A code for someone to copy or type, over a `caption`. */
export function CodeBox({ code, caption }) {
  return (
    <Surface color="blueTint" style={styles.box}>
      <AppText
        selectable
        variant={code.length > MAX_LARGE_CODE_LENGTH ? 'heading' : 'figure'}
        color="blue"
        align="center"
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="caption" align="center">
        {caption}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.control,
  },
  code: { letterSpacing: 1.5 },
});
