import { useTranslation } from 'react-i18next';

import {
  FormSheet,
  MoneyField,
  showErrorToast,
  showToast,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';
import { parseDecimal } from '../../utils/decimalInput';

/** `onOpened` continues the action that needed an open till. */
export function OpenTillSheet({ store, submitTitle, onOpened, onClose }) {
  const { t } = useTranslation();
  const { cash } = useAppStore();
  const form = useAppForm({
    defaultValues: { openingFloat: '' },
    async onSubmit({ openingFloat }, { clientId }) {
      try {
        await cash.openSession({
          clientId,
          storeId: store.id,
          openingFloat: parseDecimal(openingFloat),
        });
        showToast(t('cash.tillOpened'));
      } catch (error) {
        if (error.code !== 'cash_session_already_open') {
          throw error;
        }
        showErrorToast(t('cash.openedElsewhere'));
      }
      onClose();
      onOpened?.();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('cash.openTill')}
      subtitle={store.name}
      submitTitle={submitTitle ?? t('cash.openTill')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="openingFloat"
        label={t('cash.openingFloat')}
        hint={t('cash.openingFloatHint')}
        autoFocus
      />
    </FormSheet>
  );
}
