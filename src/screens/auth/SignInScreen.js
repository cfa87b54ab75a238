import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Column,
  LinkButton,
  Row,
  ScreenContainer,
  ScrollContent,
  SegmentedControl,
} from '../../components';
import { layout } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';
import { UnsentQueueNotice } from '../queue/UnsentQueueNotice';
import { BrandHeader } from './BrandHeader';
import { InviteSignInForm } from './InviteSignInForm';
import { LanguageLink } from './LanguageLink';
import { PasswordSignInForm } from './PasswordSignInForm';

export const SignInScreen = observer(function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { preferences } = useAppStore();
  const [method, setMethod] = useState('email');

  return (
    <ScreenContainer actions={<LanguageLink />}>
      <ScrollContent>
        <BrandHeader message={t('auth.tagline')} />
        <Column gap="lg">
          <UnsentQueueNotice />
          <SegmentedControl
            options={[
              { value: 'email', label: t('auth.methods.email') },
              { value: 'invite', label: t('auth.methods.invite') },
            ]}
            value={method}
            onChange={setMethod}
          />
          {/* Both forms stay mounted, so that switching keeps what was typed. */}
          <View style={method !== 'email' && styles.hidden}>
            <PasswordSignInForm
              onForgotPassword={email =>
                navigation.navigate(ROUTES.FORGOT_PASSWORD, { email })
              }
            />
          </View>
          <View style={method !== 'invite' && styles.hidden}>
            <InviteSignInForm />
          </View>
        </Column>
        <Column flex={1} />
        <Row gap="xs" justify="center" style={layout.wrap}>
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
  hidden: { display: 'none' },
});
