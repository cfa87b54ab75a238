import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { InfoCircleIcon, PrinterIcon } from '../../assets/icons';
import {
  Button,
  CardList,
  ConfirmSheet,
  ListCard,
  Notice,
  QueryView,
  RefreshErrorNotice,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
  showToast,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../hooks';
import { PriceChangeRow } from './PriceChangeRow';
import { PriceLineRow } from './PriceLineRow';

export const PriceChangeScreen = observer(function PriceChangeScreen({
  navigation,
  route,
}) {
  const { priceChangeId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { prices } = useAppStore();
  const result = useQuery(prices.detail, priceChangeId);
  const undoSheet = useDisclosure();
  const change = result.data;

  async function undoChange() {
    await prices.undoChange(priceChangeId);
    showToast(t('prices.restored'));
  }

  function openLabels() {
    navigation.navigate(ROUTES.LABELS, {
      itemIds: change.lines.map(line => line.itemId),
    });
  }

  if (!change) {
    return (
      <ScreenContainer title={t('prices.change')}>
        <ScrollContent>
          <QueryView result={result} />
        </ScrollContent>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer
      title={t('prices.change')}
      footer={
        <>
          {change.canUndo && (
            <Button
              title={t('prices.undoChange')}
              variant="secondary"
              requiresConnection
              onPress={undoSheet.open}
            />
          )}
          <Button
            title={t('prices.printLabels')}
            icon={PrinterIcon}
            onPress={openLabels}
          />
        </>
      }
    >
      <CardList
        records={change.lines}
        getKey={line => line.itemId}
        header={
          <>
            <RefreshErrorNotice result={result} />
            <ListCard>
              <PriceChangeRow change={change} />
            </ListCard>
            {change.undoneAt && (
              <Notice
                tone="blue"
                icon={InfoCircleIcon}
                message={t('prices.undoneAt', {
                  time: formatDateTime(change.undoneAt),
                })}
              />
            )}
            <SectionHeader title={t('items.title')} />
          </>
        }
        renderRow={line => <PriceLineRow line={line} />}
        onRefresh={result.load}
      />
      {undoSheet.isOpen && (
        <ConfirmSheet
          title={t('prices.undoTitle')}
          message={t('prices.undoMessage', {
            count: change.itemCount,
            time: formatDateTime(change.at),
          })}
          confirmTitle={t('prices.undo')}
          onConfirm={undoChange}
          onClose={undoSheet.close}
        />
      )}
    </ScreenContainer>
  );
});
