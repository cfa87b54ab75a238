import { useTranslation } from 'react-i18next';

import { WeightMeterIcon } from '../../assets/icons';
import { ListRow } from '../../components';
import { useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';

export function UnmatchedPluRow({ group, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
  return (
    <ListRow
      icon={WeightMeterIcon}
      tone="warning"
      title={joinDetails(`PLU ${group.plu}`, group.itemName)}
      subtitle={joinDetails(
        t('scales.ticketCount', { count: group.ticketCount }),
        formatRecentTime(group.latestAt),
      )}
      value={formatMoney(group.total)}
      hasChevron
      onPress={() => onPress(group)}
    />
  );
}
