import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DocumentDownloadIcon,
  DocumentTextIcon,
  DocumentUploadIcon,
} from '../../assets/icons';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  Notice,
  PagedList,
  ScreenContainer,
  SegmentedControl,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
  useShareCsv,
} from '../../hooks';
import { getImportStage } from '../../models/scales/importStage';
import { StoreSwitchButton } from '../settings/StoreSwitchButton';
import { UploadLinkSheet } from './UploadLinkSheet';
import { useIsImportUnavailable } from './useIsImportUnavailable';
import { usePolling } from './usePolling';

const KINDS = ['items', 'scaleTickets'];
const STAGE_TONES = {
  reading: 'muted',
  asking: 'warning',
  ready: 'blue',
  importing: 'indigo',
  applied: 'success',
  failed: 'danger',
};

export const ImportListScreen = observer(function ImportListScreen({
  navigation,
  route,
}) {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatter();
  const { imports, profile } = useAppStore();
  const store = profile.currentStore;
  const [kind, setKind] = useState(route.params?.kind ?? 'items');
  const target = { kind, storeId: store.id };
  const result = useQuery(imports.list, target);
  const isUnavailable = useIsImportUnavailable();
  const itemExport = useShareCsv(
    () => imports.downloadItems(store.id),
    t('imports.itemFileName'),
  );
  // Its value is the id of the newest import when it opened.
  const uploadSheet = useDisclosure();
  usePolling(result, uploadSheet.isOpen);

  const newestId = result.data?.results[0]?.id;
  const uploadedId =
    uploadSheet.isOpen && newestId !== uploadSheet.value && newestId;
  const closeUploadSheet = uploadSheet.close;
  useEffect(() => {
    if (uploadedId) {
      closeUploadSheet();
      navigation.navigate(ROUTES.IMPORT, { importId: uploadedId });
    }
  }, [uploadedId, closeUploadSheet, navigation]);

  function renderJob(job) {
    const stage = getImportStage(job);
    return (
      <ListRow
        icon={DocumentTextIcon}
        tone={STAGE_TONES[stage]}
        title={job.fileName}
        subtitle={formatRecentTime(job.createdAt)}
        badge={
          <Badge
            tone={STAGE_TONES[stage]}
            title={t(`imports.stages.${stage}`)}
          />
        }
        onPress={() => navigation.navigate(ROUTES.IMPORT, { importId: job.id })}
      />
    );
  }

  return (
    <ScreenContainer
      title={t('imports.title')}
      subtitle={store.name}
      actions={<StoreSwitchButton />}
      toolbar={
        <SegmentedControl
          options={KINDS.map(value => ({
            value,
            label: t(`imports.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      }
      footer={
        <>
          <Button
            title={t('imports.upload')}
            icon={DocumentUploadIcon}
            isDisabled={isUnavailable || !result.data}
            requiresConnection
            onPress={() => uploadSheet.openWith(newestId)}
          />
          {kind === 'items' && (
            <Button
              title={t('imports.exportItems')}
              icon={DocumentDownloadIcon}
              variant="secondary"
              isBusy={itemExport.isRunning}
              requiresConnection
              onPress={itemExport.run}
            />
          )}
        </>
      }
    >
      <PagedList
        result={result}
        header={isUnavailable && <Notice message={t('imports.unavailable')} />}
        emptyState={
          <EmptyState
            icon={DocumentUploadIcon}
            title={t(`imports.emptyTitles.${kind}`)}
            message={t(`imports.emptyMessages.${kind}`)}
          />
        }
        renderRow={renderJob}
      />
      {uploadSheet.isOpen && (
        <UploadLinkSheet target={target} onClose={uploadSheet.close} />
      )}
    </ScreenContainer>
  );
});
