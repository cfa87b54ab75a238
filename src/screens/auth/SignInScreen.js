import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  LinkButton,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';
import { BrandHeader } from './BrandHeader';
import { LanguageLink } from './LanguageLink';
import { PasswordSignInForm } from './PasswordSignInForm';

export const SignInScreen = observer(function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { preferences } = useAppStore();

  return (
    <ScreenContainer actions={<LanguageLink />}>
      <ScrollContent>
        <BrandHeader message={t('auth.tagline')} />
        <PasswordSignInForm />
        <Column flex={1} />
        <Row gap="xs" justify="center" style={styles.registration}>
          <AppText>{t('auth.newHere')}</AppText>
          <LinkButton
            title={t('auth.createYourBusiness')}
            onPress={() => navigation.navigate(ROUTES.CREATE_BUSINESS)}
          />
        </Row>
        {preferences.canChooseServer && (
          <LinkButton
            title={t('auth.changeServer', {
              address: preferences.serverUrl.replace('https://', ''),
            })}
            color="muted"
            onPress={() => navigation.navigate(ROUTES.SERVER_ADDRESS)}
          />
        )}
      </ScrollContent>
    </ScreenContainer>
  );
});

const styles = StyleSheet.create({
  registration: { flexWrap: 'wrap' },
});
