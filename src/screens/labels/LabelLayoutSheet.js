import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  FormSheet,
  LinkButton,
  showToast,
} from '../../components';
import { useAppForm, useAppStore, useDisclosure } from '../../hooks';
import { LabelLayoutFields } from './LabelLayoutFields';
import { buildLayout, buildLayoutFormValues } from './layoutFormValues';

/** Edits `layout`, or adds one. `sampleCode` is a scanned code that the new layout must read. */
export function LabelLayoutSheet({ layout, sampleCode, onSaved, onClose }) {
  const { t } = useTranslation();
  const { labels } = useAppStore();
  const deleteSheet = useDisclosure();
  const form = useAppForm({
    defaultValues: buildLayoutFormValues({ layout, sampleCode }),
    async onSubmit(values) {
      await labels.saveLayout(buildLayout(values), layout?.prefix);
      showToast(t('labels.layouts.saved'));
      onClose();
      onSaved?.();
    },
  });

  async function deleteLayout() {
    await labels.deleteLayout(layout.prefix);
    showToast(t('labels.layouts.deleted'));
    onClose();
  }

  return (
    <>
      <FormSheet
        form={form}
        title={layout ? t('labels.layouts.edit') : t('labels.layouts.add')}
        submitTitle={t('labels.layouts.save')}
        onClose={onClose}
      >
        <LabelLayoutFields form={form} />
        {layout && (
          <LinkButton
            title={t('labels.layouts.delete')}
            color="danger"
            onPress={deleteSheet.open}
          />
        )}
      </FormSheet>
      {deleteSheet.isOpen && (
        <ConfirmSheet
          title={t('labels.layouts.deleteTitle', { prefix: layout.prefix })}
          message={t('labels.layouts.deleteMessage')}
          confirmTitle={t('common.delete')}
          onConfirm={deleteLayout}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
