import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { DangerIcon, InfoCircleIcon, TrashIcon } from '../../assets/icons';
import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListSkeleton,
  Notice,
  QueryView,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { getImportStage } from '../../models/scales/importStage';
import { ImportActions } from './ImportActions';
import { ImportProgress } from './ImportProgress';
import { ImportRowList } from './ImportRowList';
import { usePolling } from './usePolling';

export const ImportScreen = observer(function ImportScreen({
  navigation,
  route,
}) {
  const { importId } = route.params;
  const { t } = useTranslation();
  const { imports } = useAppStore();
  const discardSheet = useDisclosure();
  // Discarding deletes the record, which must not be reloaded while the screen closes.
  const result = useQuery(imports.detail, importId, {
    isEnabled: !discardSheet.isOpen,
  });
  const job = result.data;
  const stage = job && getImportStage(job);
  const isProcessing = job?.status === 'processing';
  usePolling(result, isProcessing);

  async function discardImport() {
    await imports.discardImport(importId);
    navigation.goBack();
  }

  function renderStatus() {
    if (stage === 'failed') {
      return (
        <EmptyState
          icon={DangerIcon}
          tone="danger"
          title={t('imports.failedTitle')}
          message={job.failureMessage}
        />
      );
    }
    if (stage === 'asking') {
      return (
        <EmptyState
          icon={InfoCircleIcon}
          tone="warning"
          title={t('imports.askingTitle')}
          message={t('imports.askingHelp')}
        >
          {Object.entries(job.questions).map(([path, question]) => (
            <Notice key={path} icon={InfoCircleIcon} message={question} />
          ))}
        </EmptyState>
      );
    }
    return <ImportProgress job={job} />;
  }

  return (
    <ScreenContainer
      title={job ? t(`imports.titles.${job.kind}`) : t('imports.title')}
      subtitle={job?.fileName}
      actions={
        job &&
        !job.confirmedAt && (
          <IconButton
            icon={TrashIcon}
            label={t('imports.discardFile')}
            requiresConnection
            onPress={discardSheet.open}
          />
        )
      }
      footer={job && !isProcessing && <ImportActions job={job} stage={stage} />}
    >
      {stage === 'ready' || stage === 'applied' ? (
        <ImportRowList job={job} />
      ) : (
        <ScrollContent onRefresh={result.load}>
          <QueryView
            result={result}
            skeleton={<ListSkeleton headerHeight={120} />}
          >
            {renderStatus}
          </QueryView>
        </ScrollContent>
      )}
      {discardSheet.isOpen && (
        <ConfirmSheet
          title={t('imports.discardTitle', { name: job.fileName })}
          message={t('imports.discardMessage')}
          confirmTitle={t('common.discard')}
          onConfirm={discardImport}
          onClose={discardSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
