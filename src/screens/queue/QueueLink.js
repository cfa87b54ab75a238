import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { CloudChangeIcon } from '../../assets/icons';
import { Badge } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';
import { MenuLink } from '../settings/Menu';

export const QueueLink = observer(function QueueLink() {
  const { t } = useTranslation();
  const { rejectedEntries, waitingEntries } = useAppStore().queue;
  return (
    <MenuLink
      icon={CloudChangeIcon}
      tone="indigo"
      title={t('offline.title')}
      subtitle={t('offline.waitingCount', { count: waitingEntries.length })}
      badge={
        rejectedEntries.length > 0 && (
          <Badge
            title={t('offline.rejectedCount', {
              count: rejectedEntries.length,
            })}
            tone="danger"
          />
        )
      }
      route={ROUTES.QUEUE}
    />
  );
});
