import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, LinkButton, Logo, ScrollContent } from '../../components';
import { useAppStore } from '../../hooks';

/** Shows while the phone's stored data and, after signing in, the profile are loading. */
export const StartupScreen = observer(function StartupScreen() {
  const { t } = useTranslation();
  const { startError, restart, auth, profile } = useAppStore();

  if (startError) {
    return (
      <ScrollContent>
        <ErrorState error={startError} onRetry={restart} />
      </ScrollContent>
    );
  }
  if (profile.error) {
    return (
      <ScrollContent>
        <ErrorState error={profile.error} onRetry={profile.load}>
          <LinkButton title={t('auth.signOut')} onPress={auth.signOut} />
        </ErrorState>
      </ScrollContent>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}
    >
      <Logo size={84} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
