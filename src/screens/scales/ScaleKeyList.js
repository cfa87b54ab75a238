import { useTranslation } from 'react-i18next';

import { KeyIcon, TrashIcon } from '../../assets/icons';
import {
  ConfirmSheet,
  CreateCard,
  IconButton,
  ListCard,
  ListRow,
  SectionHeader,
  showToast,
} from '../../components';
import { useAppStore, useDisclosure, useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { NewScaleKeySheet } from './NewScaleKeySheet';

export function ScaleKeyList({ store, scaleKeys }) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatter();
  const { scales } = useAppStore();
  const creationSheet = useDisclosure();
  const revocationSheet = useDisclosure();

  async function revokeKey({ id, name }) {
    await scales.revokeKey(id);
    showToast(t('scales.keyRevoked', { name }));
  }

  return (
    <>
      <SectionHeader title={t('scales.keys')} />
      {scaleKeys.length > 0 && (
        <ListCard>
          {scaleKeys.map(({ id, name, secretSuffix, lastUsedAt }) => (
            <ListRow
              key={id}
              icon={KeyIcon}
              tone="indigo"
              title={name}
              subtitle={joinDetails(
                `••••${secretSuffix}`,
                lastUsedAt
                  ? t('scales.keyUsed', { time: formatRecentTime(lastUsedAt) })
                  : t('scales.keyUnused'),
              )}
              trailing={
                <IconButton
                  icon={TrashIcon}
                  label={t('scales.revokeKey', { name })}
                  color="danger"
                  size={20}
                  requiresConnection
                  onPress={() => revocationSheet.openWith({ id, name })}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <CreateCard title={t('scales.newKey')} onPress={creationSheet.open} />

      {creationSheet.isOpen && (
        <NewScaleKeySheet store={store} onClose={creationSheet.close} />
      )}
      {revocationSheet.isOpen && (
        <ConfirmSheet
          title={t('scales.revokeTitle', revocationSheet.value)}
          message={t('scales.revokeMessage')}
          confirmTitle={t('scales.revoke')}
          onConfirm={() => revokeKey(revocationSheet.value)}
          onClose={revocationSheet.close}
        />
      )}
    </>
  );
}
