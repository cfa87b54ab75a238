import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ScissorIcon } from '../../../assets/icons';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  ScreenContainer,
  showErrorToast,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { ItemPickerSheet } from '../../items/ItemPickerSheet';
import { StoreSwitchButton } from '../../settings/StoreSwitchButton';

export const CuttingListScreen = observer(function CuttingListScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const { cuttings, profile } = useAppStore();
  const store = profile.currentStore;
  const result = useQuery(cuttings.list, { storeId: store.id });
  const picker = useDisclosure();

  function startCutting(item) {
    if (item.unit === 'kg') {
      picker.close();
      navigation.navigate(ROUTES.CUTTING_FORM, { itemId: item.id });
    } else {
      showErrorToast(t('cutting.notWeighed', { name: item.name }));
    }
  }

  return (
    <ScreenContainer
      title={t('cutting.title')}
      subtitle={store.name}
      actions={<StoreSwitchButton />}
      footer={
        <Button
          title={t('cutting.newCutting')}
          requiresConnection
          onPress={picker.open}
        />
      }
    >
      <PagedList
        result={result}
        getSectionTitle={cutting => formatDayHeading(cutting.at)}
        renderRow={cutting => (
          <CuttingRow
            cutting={cutting}
            onPress={() =>
              navigation.navigate(ROUTES.CUTTING, { cuttingId: cutting.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={ScissorIcon}
            title={t('cutting.empty')}
            message={t('cutting.emptyHelp')}
          />
        }
      />
      {picker.isOpen && (
        <ItemPickerSheet
          title={t('cutting.chooseItem')}
          storeId={store.id}
          onSelect={startCutting}
          onClose={picker.close}
        />
      )}
    </ScreenContainer>
  );
});

function CuttingRow({ cutting, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, formatQuantity } = useFormatter();
  const isCancelled = cutting.status === 'cancelled';

  return (
    <ListRow
      icon={ScissorIcon}
      tone={isCancelled ? 'muted' : 'danger'}
      title={cutting.name}
      subtitle={joinDetails(
        t('cutting.cutCount', { count: cutting.lines.length }),
        formatMoney(cutting.totalCost),
      )}
      value={formatQuantity(cutting.quantity, 'kg')}
      isValueStruck={isCancelled}
      badge={
        isCancelled ? (
          <Badge title={t('cutting.cancelledBadge')} tone="muted" />
        ) : (
          <Badge
            title={t('cutting.yieldBadge', {
              percent: formatPercent(cutting.yieldPercent),
            })}
          />
        )
      }
      onPress={onPress}
    />
  );
}
