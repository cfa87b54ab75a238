import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore } from '../../hooks';

/** Tells an owner that another member's entries are waiting on this phone. */
export const QueueNotice = observer(function QueueNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useAppStore().queue.colleagueQueues.map(({ author, entries }) => (
    <Notice
      key={author.id}
      message={t('offline.colleagueQueue', {
        name: author.name,
        count: entries.length,
      })}
      onPress={() => navigation.navigate(ROUTES.QUEUE)}
    />
  ));
});
