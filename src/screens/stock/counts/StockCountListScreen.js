import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ClipboardTickIcon } from '../../../assets/icons';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  OptionSheet,
  PagedList,
  ScreenContainer,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAction,
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { combineResults } from '../../../utils/combineResults';
import { buildOptions } from '../../../utils/options';
import { getFirstName, joinDetails } from '../../../utils/text';
import { FirstItemPrompt } from '../../items/FirstItemPrompt';
import { useHasNoItems } from '../../items/useHasNoItems';
import { StoreSwitchButton } from '../../settings/StoreSwitchButton';

const TONES_BY_STATUS = {
  open: 'blue',
  confirmed: 'success',
  cancelled: 'muted',
};

export const StockCountListScreen = observer(function StockCountListScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const { items, profile, stockCounts } = useAppStore();
  const store = profile.currentStore;
  const list = useQuery(stockCounts.list, { storeId: store.id });
  const categories = useQuery(items.categories);
  const hasNoItems = useHasNoItems();
  const categorySheet = useDisclosure();
  const openCount = ({ id, status }) =>
    navigation.navigate(
      status === 'open' ? ROUTES.STOCK_COUNT : ROUTES.STOCK_COUNT_REVIEW,
      { stockCountId: id },
    );
  const starting = useAction(async categoryId =>
    openCount(await stockCounts.startCount({ storeId: store.id, categoryId })),
  );

  return (
    <ScreenContainer
      title={t('counts.title')}
      subtitle={store.name}
      actions={<StoreSwitchButton />}
      footer={
        !hasNoItems && (
          <Button
            title={t('counts.start')}
            isBusy={starting.isRunning}
            isDisabled={!categories.data}
            requiresConnection
            onPress={categorySheet.open}
          />
        )
      }
    >
      <PagedList
        result={combineResults(list, categories)}
        getSectionTitle={count => formatDayHeading(count.startedAt)}
        renderRow={count => (
          <StockCountRow count={count} onPress={() => openCount(count)} />
        )}
        emptyState={
          hasNoItems ? (
            <FirstItemPrompt />
          ) : (
            <EmptyState
              icon={ClipboardTickIcon}
              title={t('counts.empty')}
              message={t('counts.emptyHelp')}
            />
          )
        }
      />
      {categorySheet.isOpen && (
        <OptionSheet
          title={t('counts.chooseCategory')}
          options={[
            ...buildOptions(categories.data),
            { value: null, label: t('counts.allItems') },
          ]}
          onSelect={starting.run}
          onClose={categorySheet.close}
        />
      )}
    </ScreenContainer>
  );
});

function StockCountRow({ count, onPress }) {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatter();
  const tone = TONES_BY_STATUS[count.status];

  return (
    <ListRow
      icon={ClipboardTickIcon}
      tone={tone}
      title={count.categoryName ?? t('counts.allItems')}
      subtitle={joinDetails(
        t('counts.countedItems', { count: count.countedItemCount }),
        getFirstName(count.startedByName),
      )}
      value={count.varianceValue && formatSignedMoney(count.varianceValue)}
      badge={<Badge title={t(`counts.statuses.${count.status}`)} tone={tone} />}
      onPress={onPress}
    />
  );
}
