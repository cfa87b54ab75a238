import { useTranslation } from 'react-i18next';

import { FigureRow } from '../../../components';
import { useFormatter } from '../../../hooks';
import { getSign } from '../../../utils/money';

export function DebtFigures({ outstandingTotal, overdueTotal }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return (
    <FigureRow
      figures={[
        {
          label: t('purchasing.balanceDue'),
          value: formatMoney(outstandingTotal),
        },
        {
          label: t('purchasing.overdue'),
          value: formatMoney(overdueTotal),
          color: getSign(overdueTotal) > 0 ? 'danger' : 'muted',
        },
      ]}
    />
  );
}
