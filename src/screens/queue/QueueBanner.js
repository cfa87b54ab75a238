import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { CloudChangeIcon, CloudCrossIcon } from '../../assets/icons';
import { ConnectionBanner } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';

export const QueueBanner = observer(function QueueBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connection, sync } = useAppStore();
  const waitingCount = sync.dueEntries.length;

  if (!connection.isOffline && waitingCount === 0) {
    return null;
  }
  const onlineTitle = sync.progress
    ? t('offline.sending', sync.progress)
    : t('offline.retrying');
  return (
    <ConnectionBanner
      icon={connection.isOffline ? CloudCrossIcon : CloudChangeIcon}
      title={connection.isOffline ? t('offline.offline') : onlineTitle}
      message={
        connection.isOffline && waitingCount > 0 && t('offline.savedOnPhone')
      }
      badgeTitle={
        waitingCount > 0 && t('offline.waitingCount', { count: waitingCount })
      }
      onPress={() => navigation.navigate(ROUTES.QUEUE)}
    />
  );
});
