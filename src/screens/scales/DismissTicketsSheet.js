import { useTranslation } from 'react-i18next';

import { AppText, FormSheet, showToast, TextField } from '../../components';
import { useAppForm, useAppStore, useFormatter } from '../../hooks';

export function DismissTicketsSheet({ selection, onDone, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { scales } = useAppStore();
  const { ticketId, includeSamePlu } = selection;
  const form = useAppForm({
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await scales.dismissTicket(ticketId, { reason, includeSamePlu });
      showToast(t('scales.dismissed', selection));
      onDone();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('scales.dismissTitle', selection)}
      submitTitle={t('scales.dismiss')}
      submitVariant="danger"
      onClose={onClose}
    >
      <AppText color="muted">
        {t('scales.dismissMessage', { total: formatMoney(selection.total) })}
      </AppText>
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t('scales.dismissExample')}
      />
    </FormSheet>
  );
}
