import { StyleSheet } from 'react-native';

import { AppText, Column, Logo, Row } from '../../components';
import { spacing } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks';

/** On a short screen the logo stands beside the name, so that the form's links stay in view. */
export function BrandHeader({ message }) {
  const isShortScreen = useIsShortScreen();
  const Lockup = isShortScreen ? Row : Column;

  return (
    <Column style={!isShortScreen && styles.header}>
      <Lockup
        align="center"
        gap={isShortScreen ? 'md' : 'lg'}
        style={styles.lockup}
      >
        <Logo size={isShortScreen ? 40 : 84} />
        <AppText role="heading" variant="display">
          Kilotill
        </AppText>
      </Lockup>
      <AppText color="muted" align="center" style={styles.message}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  lockup: { justifyContent: 'center' },
  message: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
