import { useTranslation } from 'react-i18next';

import { ArrowRotateLeftIcon, TagIcon } from '../../assets/icons';
import { Badge, ListRow } from '../../components';
import { useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';

export function PriceChangeRow({ change, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const isUndone = change.undoneAt !== null;
  return (
    <ListRow
      icon={isUndone ? ArrowRotateLeftIcon : TagIcon}
      tone={isUndone ? 'muted' : 'success'}
      title={t('prices.changedCount', { count: change.itemCount })}
      subtitle={joinDetails(formatDateTime(change.at), change.createdByName)}
      badge={isUndone && <Badge title={t('prices.undone')} tone="muted" />}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
