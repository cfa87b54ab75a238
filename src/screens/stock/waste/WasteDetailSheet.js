import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CancellationSheet,
  Column,
  DividedList,
  FormSkeleton,
  Notice,
  QueryView,
  ValueRow,
} from '../../../components';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { useStockText } from '../useStockText';

export const WasteDetailSheet = observer(function WasteDetailSheet({
  wasteId,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { formatStock } = useStockText();
  const { stock } = useAppStore();
  const result = useQuery(stock.wasteDetail, wasteId);
  const cancellationSheet = useDisclosure();
  const waste = result.data;

  return (
    <>
      <BottomSheet
        title={waste?.name ?? t('stock.waste.title')}
        subtitle={
          waste && joinDetails(formatDateTime(waste.at), waste.memberName)
        }
        footer={
          waste?.cancelledAt === null && (
            <Button
              title={t('stock.waste.cancel')}
              variant="dangerSecondary"
              requiresConnection
              onPress={cancellationSheet.open}
            />
          )
        }
        onClose={onClose}
      >
        <QueryView result={result} skeleton={<FormSkeleton fieldCount={2} />}>
          {() => (
            <Column>
              {waste.cancelledAt !== null && (
                <Notice
                  message={t('stock.waste.cancelledOn', {
                    date: formatDateTime(waste.cancelledAt),
                    reason: waste.cancelReason,
                  })}
                />
              )}
              <DividedList>
                <ValueRow
                  label={t('common.quantity')}
                  value={formatStock(waste.quantity, waste.unit)}
                />
                <ValueRow
                  label={t('common.reason')}
                  value={joinDetails(
                    t(`stock.waste.reasons.${waste.reason}`),
                    waste.note,
                  )}
                />
                <ValueRow
                  label={t('stock.waste.value')}
                  value={formatMoney(waste.value)}
                />
              </DividedList>
            </Column>
          )}
        </QueryView>
      </BottomSheet>
      {cancellationSheet.isOpen && (
        <CancellationSheet
          title={t('stock.waste.cancelTitle', { name: waste.name })}
          message={t('stock.waste.cancelHelp')}
          submitTitle={t('stock.waste.cancel')}
          successMessage={t('stock.waste.cancelled')}
          onConfirm={body => stock.cancelWaste(wasteId, body).then(onClose)}
          onClose={cancellationSheet.close}
        />
      )}
    </>
  );
});
