import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ChoiceField,
  FormSheet,
  showToast,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useDisclosure } from '../../hooks';
import { OpenTillSheet } from './OpenTillSheet';

/**
 * Asks why a sale or payment is reversed, and calls `onConfirm({ reason, isCashRefunded })`.
 * If the refund needs an open till at `storeId`, it opens one and submits again.
 *
 * @param {{ label: string, options: object[] }} [props.refundChoice] The `isCashRefunded` field.
 */
export const ReversalSheet = observer(function ReversalSheet({
  storeId,
  message,
  reasonExample,
  refundChoice,
  openTillTitle,
  successMessage,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const openTillSheet = useDisclosure();
  const form = useAppForm({
    defaultValues: { reason: '', isCashRefunded: null },
    async onSubmit(body) {
      try {
        await onConfirm(body);
        showToast(successMessage);
        onClose();
      } catch (error) {
        if (error.code !== 'cash_session_required') {
          throw error;
        }
        openTillSheet.open();
      }
    },
  });

  return (
    <>
      <FormSheet
        form={form}
        submitVariant="danger"
        onClose={onClose}
        {...sheetProps}
      >
        {message && <AppText>{message}</AppText>}
        <TextField
          form={form}
          name="reason"
          label={t('common.reason')}
          placeholder={reasonExample}
        />
        {refundChoice && (
          <ChoiceField form={form} name="isCashRefunded" {...refundChoice} />
        )}
      </FormSheet>
      {openTillSheet.isOpen && (
        <OpenTillSheet
          store={profile.stores.find(store => store.id === storeId)}
          submitTitle={openTillTitle}
          onOpened={form.submit}
          onClose={openTillSheet.close}
        />
      )}
    </>
  );
});
