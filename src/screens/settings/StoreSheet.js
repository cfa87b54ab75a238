import { useTranslation } from 'react-i18next';

import {
  ArchiveButton,
  FormSheet,
  showToast,
  TextField,
} from '../../components';
import { useAppForm, useAppStore } from '../../hooks';

/** Creates a store, or renames or archives the given one. */
export function StoreSheet({ store, onClose }) {
  const { t } = useTranslation();
  const { settings } = useAppStore();
  const form = useAppForm({
    defaultValues: { name: store?.name ?? '' },
    async onSubmit(body) {
      const { name } = store
        ? await settings.updateStore(store.id, body)
        : await settings.createStore(body);
      showToast(t('common.recordSaved', { name }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={store ? t('settings.editStore') : t('settings.newStore')}
      actions={
        store && (
          <ArchiveButton
            record={store}
            message={t('settings.archiveStoreMessage')}
            onChange={active => settings.updateStore(store.id, { active })}
            onDone={onClose}
          />
        )
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('settings.storeName')}
        autoCapitalize="words"
        autoFocus={!store}
      />
    </FormSheet>
  );
}
