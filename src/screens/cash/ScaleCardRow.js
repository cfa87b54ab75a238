import { useTranslation } from 'react-i18next';

import { WeightMeterIcon } from '../../assets/icons';
import {
  FormSheet,
  ListCard,
  ListRow,
  MoneyField,
  showToast,
} from '../../components';
import {
  useAppForm,
  useAppStore,
  useDisclosure,
  useFormatter,
} from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';

/** A closed session's scale tickets without a method, and the part of them paid by card. */
export function ScaleCardRow({ session }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const sheet = useDisclosure();
  const subtitle = t('cash.scaleCardBase', {
    total: formatMoney(session.assumedCashTotal),
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon={WeightMeterIcon}
          tone="indigo"
          title={t('cash.corrections.scaleCard')}
          subtitle={subtitle}
          value={formatMoney(session.scaleCardTotal)}
          hasChevron
          onPress={sheet.open}
        />
      </ListCard>
      {sheet.isOpen && (
        <ScaleCardSheet
          session={session}
          subtitle={subtitle}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function ScaleCardSheet({ session, subtitle, onClose }) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const { cash } = useAppStore();
  const form = useAppForm({
    defaultValues: {
      scaleCardAmount: formatDecimalInput(session.scaleCardTotal),
    },
    async onSubmit({ scaleCardAmount }) {
      await cash.correctScaleCardTotal(session.id, {
        scaleCardAmount: parseDecimal(scaleCardAmount),
      });
      showToast(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('cash.corrections.scaleCard')}
      subtitle={subtitle}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="scaleCardAmount"
        label={t('common.total')}
        hint={t('cash.scaleCardCorrectionHint')}
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
