import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TrashIcon } from '../../assets/icons';
import {
  Card,
  CreateCard,
  IconButton,
  Notice,
  showErrorToast,
} from '../../components';
import { useDisclosure } from '../../hooks';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import { LineQuantityField } from './QuantityField';

/**
 * Edits a form's `lines`, each `{ itemId, name, unit, quantity }`.
 * `getRefusal(item)` says why an item can't be added.
 */
export function QuantityLines({
  form,
  storeId,
  addTitle,
  emptyMessage,
  allowsBlankLines = false,
  getHint,
  getRefusal,
}) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { control } = form;
  const isEntered = line => !allowsBlankLines || line.quantity.trim() !== '';
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'lines',
    rules: { validate: lines => lines.some(isEntered) || emptyMessage },
  });
  const { errors } = useFormState({ control });
  const isMissingLines =
    Boolean(errors.lines?.root) && !form.getValues('lines').some(isEntered);

  function addLine(item) {
    const isListed = fields.some(line => line.itemId === item.id);
    const refusal = isListed
      ? t('stock.alreadyListed', { name: item.name })
      : getRefusal?.(item);
    if (refusal) {
      showErrorToast(refusal);
      return;
    }
    picker.close();
    append({
      itemId: item.id,
      name: item.name,
      unit: item.unit,
      quantity: '',
    });
  }

  return (
    <>
      {fields.length > 0 && (
        <Card gap="lg">
          {fields.map((line, index) => (
            <LineQuantityField
              key={line.id}
              form={form}
              lines={fields}
              index={index}
              hint={getHint(line)}
              isOptional={allowsBlankLines}
              accessory={
                <IconButton
                  icon={TrashIcon}
                  label={t('stock.removeLine', { name: line.name })}
                  color="muted"
                  size={20}
                  onPress={() => remove(index)}
                />
              }
            />
          ))}
        </Card>
      )}
      {isMissingLines && <Notice tone="danger" message={emptyMessage} />}
      <CreateCard title={addTitle} onPress={picker.open} />
      {picker.isOpen && (
        <ItemPickerSheet
          title={addTitle}
          storeId={storeId}
          onSelect={addLine}
          onClose={picker.close}
        />
      )}
    </>
  );
}
