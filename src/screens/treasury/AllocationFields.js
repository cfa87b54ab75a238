import { useTranslation } from 'react-i18next';

import { InfoCircleIcon } from '../../assets/icons';
import {
  Badge,
  Card,
  ExpandableListCard,
  ListRow,
  Notice,
  SectionHeader,
  ShowMoreButton,
  SwitchField,
} from '../../components';
import { useDayText, useFormatter, useRowLimit } from '../../hooks';
import {
  allocateOldestFirst,
  calculateRemainder,
  parseAllocations,
} from '../../models/treasury/allocations';
import { parseDecimal } from '../../utils/decimalInput';
import { getSign, subtractMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { AmountField } from '../parties/AmountField';

/** Shows what a payment settles, and lets the user choose the amounts instead. */
export function AllocationFields({ form, direction, documents }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDay = useDayText();
  const rowLimit = useRowLimit(documents);
  const {
    amount: amountText,
    isManualAllocation,
    allocationTexts,
  } = form.watch();
  const amount = parseDecimal(amountText) ?? '0';
  const preview = allocateOldestFirst(amount, documents);
  const excess = calculateRemainder(amount, preview);
  const unallocatedAmount = subtractMoney(
    calculateRemainder(amount, parseAllocations(allocationTexts, documents)),
    excess,
  );
  const getTitle = ({ number }) =>
    t(`treasury.directions.${direction}.document`, { number });
  const getDetails = ({ date, outstanding }) =>
    joinDetails(
      formatDay(date),
      t('treasury.amountLeft', { amount: formatMoney(outstanding) }),
    );

  function validateAllocation(value, { outstanding }) {
    return (
      getSign(subtractMoney(outstanding, value)) >= 0 ||
      t('treasury.allocationTooLarge', { amount: formatMoney(outstanding) })
    );
  }

  return (
    <>
      {(documents.length > 1 || isManualAllocation) && (
        <Card gap="lg">
          <SwitchField
            form={form}
            name="isManualAllocation"
            label={t(`treasury.directions.${direction}.choose`)}
            hint={t('treasury.oldestFirst')}
          />
          {isManualAllocation &&
            rowLimit.shownRows.map(entry => (
              <AmountField
                key={entry.docId}
                form={form}
                name={`allocationTexts.${entry.docId}`}
                label={getTitle(entry)}
                hint={getDetails(entry)}
                value={allocationTexts[entry.docId] ?? ''}
                isOptional
                validate={value => validateAllocation(value, entry)}
                onSubmitEditing={undefined}
              />
            ))}
          {isManualAllocation && rowLimit.hiddenCount > 0 && (
            <ShowMoreButton rowLimit={rowLimit} />
          )}
        </Card>
      )}
      {!isManualAllocation && preview.length > 0 && (
        <>
          <SectionHeader title={t('treasury.appliedTo')} />
          <ExpandableListCard
            rows={preview}
            renderRow={entry => (
              <ListRow
                key={entry.docId}
                title={getTitle(entry)}
                subtitle={getDetails(entry)}
                value={formatMoney(entry.amount)}
                badge={
                  <Badge
                    title={
                      entry.isSettled
                        ? t('treasury.inFull')
                        : t('treasury.inPart')
                    }
                    tone={entry.isSettled ? 'success' : 'warning'}
                  />
                }
              />
            )}
          />
        </>
      )}
      {isManualAllocation && getSign(unallocatedAmount) > 0 && (
        <Notice
          tone="blue"
          icon={InfoCircleIcon}
          message={t('treasury.restGoesToOldest', {
            amount: formatMoney(unallocatedAmount),
          })}
        />
      )}
      {direction === 'collection' && getSign(excess) > 0 && (
        <Notice
          tone="success"
          icon={InfoCircleIcon}
          message={t('treasury.excessIsCredit', {
            amount: formatMoney(excess),
          })}
        />
      )}
    </>
  );
}
