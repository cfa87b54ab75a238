import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  BarcodeIcon,
  BuildingIcon,
  KeyIcon,
  LanguageSquareIcon,
  LockIcon,
  LogoutIcon,
  PercentageSquareIcon,
  ProfileIcon,
  ShopIcon,
} from '../../assets/icons';
import {
  Button,
  ListRow,
  OptionSheet,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useDisclosure, useFormatter } from '../../hooks';
import { LANGUAGE_OPTIONS } from '../../i18n';
import { joinDetails } from '../../utils/text';
import { MenuLink, MenuSection } from './Menu';
import { ProfileSheet } from './ProfileSheet';
import { SignOutSheet } from './SignOutSheet';

export const SettingsScreen = observer(function SettingsScreen() {
  const { t } = useTranslation();
  const { preferences, profile } = useAppStore();
  const profileSheet = useDisclosure();
  const languageSheet = useDisclosure();
  const signOutSheet = useDisclosure();

  return (
    <ScreenContainer title={t('settings.title')}>
      <ScrollContent>
        {profile.isOwner && <BusinessSection />}
        <MenuSection title={t('auth.yourAccount')}>
          <ListRow
            icon={ProfileIcon}
            title={profile.member.name}
            subtitle={profile.email}
            hasChevron
            onPress={profileSheet.open}
          />
          <ListRow
            icon={LanguageSquareIcon}
            tone="success"
            title={t('settings.language')}
            subtitle={
              LANGUAGE_OPTIONS.find(
                ({ value }) => value === preferences.language,
              ).label
            }
            hasChevron
            onPress={languageSheet.open}
          />
          {profile.isOwner && (
            <MenuLink
              icon={KeyIcon}
              tone="warning"
              title={t('settings.recoveryCode')}
              route={ROUTES.RECOVERY_CODE}
            />
          )}
          <MenuLink
            icon={LockIcon}
            tone="indigo"
            title={t('settings.changePassword')}
            route={ROUTES.PASSWORD}
          />
        </MenuSection>
        <Button
          title={t('auth.signOut')}
          icon={LogoutIcon}
          variant="dangerSecondary"
          onPress={signOutSheet.open}
        />
      </ScrollContent>

      {profileSheet.isOpen && (
        <ProfileSheet member={profile.member} onClose={profileSheet.close} />
      )}
      {languageSheet.isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          onSelect={preferences.chooseLanguage}
          onClose={languageSheet.close}
        />
      )}
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </ScreenContainer>
  );
});

const BusinessSection = observer(function BusinessSection() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { activeStores, business } = useAppStore().profile;

  return (
    <MenuSection title={t('settings.business')}>
      <MenuLink
        icon={BuildingIcon}
        title={t('settings.businessDetails')}
        subtitle={joinDetails(business.name, business.currency)}
        route={ROUTES.BUSINESS}
      />
      <MenuLink
        icon={ShopIcon}
        tone="indigo"
        title={t('settings.stores')}
        subtitle={activeStores.map(store => store.name).join(', ')}
        route={ROUTES.STORES}
      />
      <MenuLink
        icon={PercentageSquareIcon}
        tone="warning"
        title={t('settings.taxes')}
        subtitle={`${t('settings.defaultRate')}: ${formatPercent(business.defaultTaxRate)}`}
        route={ROUTES.TAXES}
      />
      <MenuLink
        icon={BarcodeIcon}
        tone="success"
        title={t('settings.scaleLabels')}
        route={ROUTES.LABEL_LAYOUTS}
      />
    </MenuSection>
  );
});
