import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarcodeIcon, PrinterIcon } from '../../assets/icons';
import {
  AppText,
  Button,
  EmptyState,
  Notice,
  QueryView,
  ScreenContainer,
  ScrollContent,
  showErrorToast,
} from '../../components';
import {
  useAction,
  useAppStore,
  useDevice,
  useDisclosure,
  useQuery,
} from '../../hooks';
import {
  buildLabelPages,
  getBatchRange,
  isBarcodeTooLong,
} from '../../utils/labelPages';
import { LabelFormatCard } from './LabelFormatCard';
import { PageCapture } from './PageCapture';
import { PagePreview } from './PagePreview';

export const LabelPreviewScreen = observer(function LabelPreviewScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { labels } = useAppStore();
  const result = useQuery(labels.activeItems);
  const entries = labels.listEntries(result.data);

  if (entries.length > 0) {
    return <LabelPreview entries={entries} />;
  }
  return (
    <ScreenContainer title={t('labels.preview')}>
      <ScrollContent>
        <QueryView result={result}>
          {() => (
            <EmptyState
              icon={BarcodeIcon}
              title={t('labels.empty')}
              message={t('labels.emptyHelp')}
            >
              <Button
                title={t('labels.chooseItems')}
                onPress={navigation.goBack}
              />
            </EmptyState>
          )}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});

const LabelPreview = observer(function LabelPreview({ entries }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { labels, profile } = useAppStore();
  const { format } = labels;
  const [startPosition, setStartPosition] = useState(1);
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const capture = useDisclosure();

  const day = profile.getToday();
  const pages = useMemo(
    () => buildLabelPages(entries, { format, startPosition }),
    [entries, format, startPosition],
  );
  const tooLongNames = useMemo(
    () =>
      entries
        .filter(({ item }) => isBarcodeTooLong(item, format))
        .map(({ item }) => item.name),
    [entries, format],
  );
  const pageIndex = Math.min(chosenPageIndex, pages.length - 1);
  const batch = getBatchRange(pageIndex, { format, pageCount: pages.length });
  const hasSeveralBatches = pages.length > format.batchSize;

  // The preview may come from a cached list that predates a price change.
  const preparation = useAction(async () => {
    if (await labels.reloadActiveItems()) {
      capture.open();
    } else {
      showErrorToast(t('labels.reloadFailed'));
    }
  });

  const sharing = useAction(async dataUris => {
    capture.close();
    await device.shareImages(
      dataUris.map((dataUri, index) => ({
        dataUri,
        fileName: t('labels.fileName', {
          day,
          number: String(batch.start + index + 1).padStart(3, '0'),
        }),
      })),
    );
    if (batch.end < pages.length) {
      setChosenPageIndex(batch.end);
    }
  });

  function changeFormat(formatId) {
    labels.setFormat(formatId);
    setStartPosition(1);
    setChosenPageIndex(0);
  }

  function reportCaptureError() {
    capture.close();
    showErrorToast(t('labels.captureFailed'));
  }

  return (
    <ScreenContainer
      title={t('labels.preview')}
      footer={
        <Button
          title={
            hasSeveralBatches
              ? t('labels.printRange', {
                  count: batch.end - batch.start,
                  first: batch.start + 1,
                  last: batch.end,
                })
              : t('labels.printCount', { count: pages.length })
          }
          icon={PrinterIcon}
          isBusy={preparation.isRunning || sharing.isRunning}
          requiresConnection
          onPress={preparation.run}
        />
      }
    >
      <ScrollContent>
        <LabelFormatCard
          formatId={labels.formatId}
          startPosition={startPosition}
          onChangeFormat={changeFormat}
          onChangeStartPosition={setStartPosition}
        />
        {tooLongNames.length > 0 && (
          <Notice
            message={t('labels.barcodeTooLong', {
              count: tooLongNames.length,
              names: tooLongNames.join(', '),
            })}
          />
        )}
        <PagePreview
          pages={pages}
          pageIndex={pageIndex}
          day={day}
          format={format}
          onChangePage={setChosenPageIndex}
        />
        <AppText variant="caption" color="muted" align="center">
          {t('labels.printHelp')}
        </AppText>
      </ScrollContent>
      {capture.isOpen && (
        <PageCapture
          pages={pages.slice(batch.start, batch.end)}
          day={day}
          format={format}
          onComplete={sharing.run}
          onError={reportCaptureError}
          onCancel={capture.close}
        />
      )}
    </ScreenContainer>
  );
});
