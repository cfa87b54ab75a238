import { useTranslation } from 'react-i18next';

import { WeightMeterIcon } from '../../assets/icons';
import { ListRow } from '../../components';
import { useFormatter } from '../../hooks';
import { hasUnitConflict } from '../../models/scales/ticketSelection';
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
        hasUnitConflict(group)
          ? t('scales.unitConflict')
          : formatRecentTime(group.latestAt),
      )}
      value={formatMoney(group.total)}
      hasChevron
      onPress={() => onPress(group)}
    />
  );
}
