import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { CloudChangeIcon } from '../../assets/icons';
import { Notice } from '../../components';
import { useAppStore } from '../../hooks';
import { getFirstName } from '../../utils/text';

/** For Sign-in. A member whom the server signed out has had no other warning about their queue. */
export const UnsentQueueNotice = observer(function UnsentQueueNotice() {
  const { t } = useTranslation();
  return useAppStore().queue.unsentQueues.map(({ author, entries }) => (
    <Notice
      key={author.id}
      icon={CloudChangeIcon}
      message={t('offline.unsentQueue', {
        name: getFirstName(author.name),
        count: entries.length,
      })}
    />
  ));
});
