import { StyleSheet } from 'react-native';

import { AppText, Column, Logo } from '../../components';
import { spacing } from '../../constants/theme';

export function BrandHeader({ message }) {
  return (
    <Column align="center" gap="lg" style={styles.header}>
      <Logo size={84} />
      <Column align="center">
        <AppText role="heading" variant="display">
          Kilotill
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xl },
});
