import { useTranslation } from 'react-i18next';

import {
  Button,
  ConfirmSheet,
  FormSheet,
  showToast,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useDisclosure } from '../../hooks';

/** Creates a category, or renames or deletes the given one. */
export function CategorySheet({ category, onSaved, onClose }) {
  const { t } = useTranslation();
  const { items } = useAppStore();
  const deleteSheet = useDisclosure();
  const form = useAppForm({
    defaultValues: { name: category?.name ?? '' },
    async onSubmit(body) {
      const savedCategory = category
        ? await items.updateCategory(category.id, body)
        : await items.createCategory(body);
      showToast(t('common.recordSaved', savedCategory));
      onSaved?.(savedCategory);
      onClose();
    },
  });

  async function deleteCategory() {
    await items.deleteCategory(category.id);
    showToast(t('items.categoryDeleted', category));
    onClose();
  }

  return (
    <>
      <FormSheet
        form={form}
        title={category ? t('items.editCategory') : t('items.newCategory')}
        actions={
          category && (
            <Button
              title={t('common.delete')}
              variant="dangerSecondary"
              requiresConnection
              onPress={deleteSheet.open}
            />
          )
        }
        onClose={onClose}
      >
        <TextField
          form={form}
          name="name"
          label={t('items.categoryName')}
          placeholder={t('items.categoryExample')}
          autoFocus={!category}
        />
      </FormSheet>
      {deleteSheet.isOpen && (
        <ConfirmSheet
          title={t('items.deleteCategoryTitle', category)}
          message={t('items.deleteCategoryMessage')}
          confirmTitle={t('common.delete')}
          onConfirm={deleteCategory}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
