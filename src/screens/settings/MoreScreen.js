import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  BoxAddIcon,
  BuildingIcon,
  CategoryIcon,
  ClockIcon,
  PercentageSquareIcon,
  Setting2Icon,
  ShopIcon,
  Wallet3Icon,
} from '../../assets/icons';
import {
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { MenuLink, MenuSection } from './Menu';
import { Shortcut } from './Shortcut';

export const MoreScreen = observer(function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { business, member } = useAppStore().profile;
  const openSettings = () => navigation.navigate(ROUTES.SETTINGS);

  return (
    <ScreenContainer
      title={t('settings.more')}
      actions={
        <IconButton
          icon={Setting2Icon}
          label={t('settings.title')}
          onPress={openSettings}
        />
      }
    >
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<IconTile name={member.name} />}
            title={member.name}
            subtitle={joinDetails(
              t(`common.roles.${member.role}`),
              business.name,
            )}
            hasChevron
            onPress={openSettings}
          />
        </ListCard>
        <Row gap="sm" align="stretch">
          <Shortcut
            icon={Wallet3Icon}
            gradient="green"
            title={t('cash.title')}
            route={ROUTES.CASH}
          />
          <Shortcut
            icon={BoxAddIcon}
            gradient="blue"
            title={t('items.newItem')}
            route={ROUTES.ITEM_FORM}
          />
          <Shortcut
            icon={CategoryIcon}
            gradient="indigo"
            title={t('items.categories')}
            route={ROUTES.CATEGORIES}
          />
        </Row>
        <MenuSection title={t('settings.money')}>
          <MenuLink
            icon={ClockIcon}
            tone="success"
            title={t('cash.pastSessions')}
            route={ROUTES.CASH_HISTORY}
          />
          <MenuLink
            icon={PercentageSquareIcon}
            tone="warning"
            title={t('settings.taxes')}
            route={ROUTES.TAXES}
          />
        </MenuSection>
        <MenuSection title={t('settings.business')}>
          <MenuLink
            icon={BuildingIcon}
            title={t('settings.businessDetails')}
            route={ROUTES.BUSINESS}
          />
          <MenuLink
            icon={ShopIcon}
            tone="indigo"
            title={t('settings.stores')}
            route={ROUTES.STORES}
          />
        </MenuSection>
      </ScrollContent>
    </ScreenContainer>
  );
});
