import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ArchiveBoxIcon } from '../../assets/icons';
import {
  ArchiveButton,
  FormScreen,
  Notice,
  PendingFormScreen,
  showToast,
} from '../../components';
import {
  useAppForm,
  useAppStore,
  useFormatter,
  useQuery,
  useRecordCreation,
} from '../../hooks';
import { pickChanges } from '../../utils/changes';
import { ItemFields } from './ItemFields';
import { buildItemBody, buildItemFormValues } from './itemFormValues';

export const ItemFormScreen = observer(function ItemFormScreen({
  navigation,
  route,
}) {
  const { itemId, initialValues } = route.params ?? {};
  const { t } = useTranslation();
  const { items } = useAppStore();
  const result = useQuery(items.detail, itemId, { isEnabled: Boolean(itemId) });

  if (itemId && !result.data) {
    return <PendingFormScreen title={t('items.editItem')} result={result} />;
  }
  return (
    <ItemForm
      item={result.data}
      initialValues={initialValues}
      onDone={navigation.goBack}
    />
  );
});

const ItemForm = observer(function ItemForm({ item, initialValues, onDone }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { items, profile } = useAppStore();
  const savedValues = {
    ...buildItemFormValues(
      item ?? { taxRate: profile.business.defaultTaxRate },
      formatter,
    ),
    ...initialValues,
  };
  const saveNewItem = useRecordCreation({
    createRecord: items.createItem,
    updateRecord: items.updateItem,
  });
  const form = useAppForm({
    values: savedValues,
    async onSubmit(values, { clientId }) {
      const body = buildItemBody(values);
      // Only the edited fields are sent, so a cost that a delivery changed meanwhile is kept.
      const { name } = item
        ? await items.updateItem(
            item.id,
            pickChanges(body, buildItemBody(savedValues)),
          )
        : await saveNewItem({ ...body, clientId });
      showToast(t('common.recordSaved', { name }));
      onDone();
    },
  });
  const archiveButton = item && (
    <ArchiveButton
      record={item}
      message={t('items.archiveMessage')}
      onChange={active => items.updateItem(item.id, { active })}
      onDone={onDone}
    />
  );

  return (
    <FormScreen
      form={form}
      title={item ? t('items.editItem') : t('items.newItem')}
      submitTitle={t('items.saveItem')}
    >
      {item?.active === false && (
        <>
          <Notice
            tone="blue"
            icon={ArchiveBoxIcon}
            message={t('items.archivedNotice')}
          />
          {archiveButton}
        </>
      )}
      <ItemFields form={form} />
      {item?.active && archiveButton}
    </FormScreen>
  );
});
