import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DecimalField,
  MoneyField,
  PickerField,
  RefreshErrorNotice,
  Row,
  SectionHeader,
  SelectField,
  TextField,
} from '../../components';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { BarcodeField } from '../scanning/BarcodeField';
import { CategorySheet } from './CategorySheet';

export const ItemFields = observer(function ItemFields({ form }) {
  const { t } = useTranslation();
  const { items } = useAppStore();
  const categories = useQuery(items.categories);
  const categorySheet = useDisclosure();
  const unit = useWatch({ control: form.control, name: 'unit' });

  return (
    <>
      <RefreshErrorNotice result={categories} />
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          nextName="price"
        />
        <Row align="flex-start">
          <SelectField
            form={form}
            name="categoryId"
            label={t('items.category')}
            options={buildOptions(categories.data ?? [])}
            flex={1}
            createTitle={t('items.newCategory')}
            onCreate={categorySheet.open}
          />
          <PickerField
            form={form}
            name="unit"
            label={t('items.soldBy')}
            options={[
              { value: 'kg', label: t('items.units.kg') },
              { value: 'unit', label: t('items.units.unit') },
            ]}
            flex={1}
          />
        </Row>
      </Card>

      <SectionHeader title={t('items.pricing')} />
      <Card gap="lg">
        <Row align="flex-start">
          <MoneyField
            form={form}
            name="price"
            label={t(`items.prices.${unit}`)}
            flex={1}
            nextName="cost"
          />
          <MoneyField
            form={form}
            name="cost"
            label={t(`items.costs.${unit}`)}
            flex={1}
            isOptional
            nextName="taxRate"
          />
        </Row>
        <DecimalField
          form={form}
          name="taxRate"
          label={t('common.taxRate')}
          hint={t('items.taxHint')}
          suffix="%"
          nextName="plu"
        />
      </Card>

      <SectionHeader title={t('items.codesAndStock')} />
      <Card gap="lg">
        <TextField
          form={form}
          name="plu"
          label="PLU"
          hint={t('items.pluHint')}
          inputMode="numeric"
          isOptional
          nextName="barcode"
          validate={plu =>
            /^\d+$/.test(plu.trim()) || t('common.invalidInteger')
          }
        />
        <BarcodeField
          form={form}
          name="barcode"
          label={t('items.barcode')}
          isOptional
          nextName="minStock"
        />
        <DecimalField
          form={form}
          name="minStock"
          label={t('items.minStock')}
          hint={t('items.minStockHint')}
          suffix={unit === 'kg' && 'kg'}
          isOptional
        />
      </Card>

      {categorySheet.isOpen && (
        <CategorySheet
          onSaved={({ id }) =>
            form.setValue('categoryId', id, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={categorySheet.close}
        />
      )}
    </>
  );
});
