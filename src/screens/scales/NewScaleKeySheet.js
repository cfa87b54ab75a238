import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCurveIcon } from '../../assets/icons';
import {
  BottomSheet,
  Button,
  CodeBox,
  FormSheet,
  Notice,
  TextField,
} from '../../components';
import { useAction, useAppForm, useAppStore, useDevice } from '../../hooks';

/** Names a new key, then shows its secret for the only time. */
export function NewScaleKeySheet({ store, onClose }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { preferences, scales } = useAppStore();
  const [secret, setSecret] = useState(null);
  const form = useAppForm({
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      const { key } = await scales.createKey({ storeId: store.id, name });
      setSecret(key);
    },
  });
  const sharing = useAction(() =>
    device.shareText(
      [
        t('scales.keyMessage', { store: store.name }),
        `POST ${preferences.serverUrl}/scale/tickets`,
        `X-Scale-Key: ${secret}`,
        `storeId: ${store.id}`,
      ].join('\n'),
    ),
  );

  if (!secret) {
    return (
      <FormSheet
        form={form}
        title={t('scales.newKey')}
        submitTitle={t('scales.createKey')}
        onClose={onClose}
      >
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          placeholder={t('scales.keyExample')}
          hint={t('scales.keyHelp', { store: store.name })}
          autoFocus
        />
      </FormSheet>
    );
  }
  return (
    <BottomSheet
      title={t('scales.keyCreated')}
      footer={
        <>
          <Button
            title={t('common.share')}
            icon={ExportCurveIcon}
            isBusy={sharing.isRunning}
            onPress={sharing.run}
          />
          <Button
            title={t('common.done')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
      onClose={onClose}
    >
      <CodeBox
        code={secret}
        caption={t('scales.keyHelp', { store: store.name })}
      />
      <Notice message={t('scales.keyShownOnce')} />
    </BottomSheet>
  );
}
