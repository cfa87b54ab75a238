import { useTranslation } from 'react-i18next';

import { ListCard, ValueRow } from '../../../components';
import { useFormatter } from '../../../hooks';
import { getSign } from '../../../utils/money';
import { StockFigureCard } from '../StockFigureCard';

/** The yield, loss and margin of a cutting or of its preview. */
export function CuttingFigures({ cutting }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity } = useFormatter();

  return (
    <>
      <StockFigureCard
        label={t('cutting.yield')}
        figure={formatPercent(cutting.yieldPercent)}
        caption={t('cutting.output', {
          output: formatQuantity(cutting.outputQuantity, 'kg'),
          input: formatQuantity(cutting.quantity, 'kg'),
        })}
      />
      <ListCard>
        <ValueRow
          label={t('cutting.loss')}
          value={formatQuantity(cutting.lossQuantity, 'kg')}
        />
        <ValueRow
          label={t('cutting.totalCost')}
          value={formatMoney(cutting.totalCost)}
        />
        <ValueRow
          label={t('cutting.salesValue')}
          value={formatMoney(cutting.salesValue)}
        />
        <ValueRow
          label={t('cutting.grossProfit')}
          value={formatMoney(cutting.grossProfit)}
          valueColor={getSign(cutting.grossProfit) < 0 ? 'danger' : 'success'}
        />
      </ListCard>
    </>
  );
}
