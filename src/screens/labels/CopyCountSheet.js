import { useTranslation } from 'react-i18next';

import { FormSheet, LinkButton, TextField } from '../../components';
import { MAX_LABEL_COPY_COUNT } from '../../constants/print';
import { useAppForm } from '../../hooks';

/** Sets one copy count for every chosen item. A count of 0 clears the list. */
export function CopyCountSheet({ onConfirm, onClose }) {
  const { t } = useTranslation();

  function confirmCount(copyCount) {
    onConfirm(copyCount);
    onClose();
  }

  function validateCount(text) {
    const isValid =
      /^[1-9]\d*$/.test(text.trim()) && Number(text) <= MAX_LABEL_COPY_COUNT;
    return (
      isValid || t('labels.invalidCopyCount', { limit: MAX_LABEL_COPY_COUNT })
    );
  }

  const form = useAppForm({
    defaultValues: { copyCount: '' },
    onSubmit: ({ copyCount }) => confirmCount(Number(copyCount)),
  });

  return (
    <FormSheet
      form={form}
      title={t('labels.setAllCopies')}
      submitTitle={t('common.apply')}
      requiresConnection={false}
      actions={
        <LinkButton
          title={t('labels.clearList')}
          color="danger"
          onPress={() => confirmCount(0)}
        />
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="copyCount"
        label={t('labels.copiesOfEach')}
        inputMode="numeric"
        autoFocus
        validate={validateCount}
      />
    </FormSheet>
  );
}
