import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Setting2Icon } from '../../assets/icons';
import {
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { EmployeeMenu } from './EmployeeMenu';
import { OwnerMenu } from './OwnerMenu';

export const MoreScreen = observer(function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { business, member, isOwner } = useAppStore().profile;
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
        {isOwner ? <OwnerMenu /> : <EmployeeMenu />}
      </ScrollContent>
    </ScreenContainer>
  );
});
