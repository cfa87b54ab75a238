import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TrashIcon } from '../../assets/icons';
import { Card, CreateCard, IconButton, TextField } from '../../components';

export function StoreNameFields({ form, nextName }) {
  const { t } = useTranslation();
  const storeNames = useWatch({ control: form.control, name: 'storeNames' });

  function setStoreNames(names) {
    form.clearErrors('storeNames');
    form.setValue('storeNames', names, { shouldDirty: true });
  }

  return (
    <>
      <Card gap="lg">
        {storeNames.map((_, index) => (
          <TextField
            key={index}
            form={form}
            name={`storeNames.${index}`}
            label={
              index === 0
                ? t('settings.storeName')
                : t('auth.numberedStore', { number: index + 1 })
            }
            autoCapitalize="words"
            nextName={
              index < storeNames.length - 1
                ? `storeNames.${index + 1}`
                : nextName
            }
            accessory={
              index > 0 && (
                <IconButton
                  icon={TrashIcon}
                  label={t('auth.removeStore', { number: index + 1 })}
                  color="muted"
                  size={20}
                  onPress={() =>
                    setStoreNames(
                      storeNames.filter(
                        (_name, otherIndex) => otherIndex !== index,
                      ),
                    )
                  }
                />
              )
            }
          />
        ))}
      </Card>
      <CreateCard
        title={t('auth.addAnotherStore')}
        onPress={() => setStoreNames([...storeNames, ''])}
      />
    </>
  );
}
