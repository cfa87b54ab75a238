import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { DocumentDownloadIcon, TagIcon } from '../../assets/icons';
import {
  AppText,
  Badge,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  ScreenContainer,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, usePriceText, useQuery } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { usePriceListExport } from './usePriceListExport';

export const ScalePricesScreen = observer(function ScalePricesScreen({
  navigation,
}) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
  const { formatUnitPrice } = usePriceText();
  const { profile, scales } = useAppStore();
  const store = profile.currentStore;
  const result = useQuery(scales.priceDifferences, { storeId: store.id });
  const priceListExport = usePriceListExport();

  return (
    <ScreenContainer
      title={t('scales.scalePrices')}
      subtitle={store.name}
      footer={
        <Button
          title={t('scales.exportPriceList')}
          icon={DocumentDownloadIcon}
          isBusy={priceListExport.isRunning}
          requiresConnection
          onPress={priceListExport.run}
        />
      }
    >
      <PagedList
        result={result}
        getKey={difference => difference.ticketId}
        header={
          result.data?.results.length > 0 && (
            <AppText variant="caption" color="muted">
              {t('scales.differencesHelp')}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon={TagIcon}
            tone="success"
            title={t('scales.noDifferences')}
            message={t('scales.noDifferencesHelp')}
          />
        }
        renderRow={difference => (
          <ListRow
            title={difference.name}
            subtitle={joinDetails(
              `PLU ${difference.plu}`,
              difference.terminalRef,
              formatRecentTime(difference.at),
            )}
            value={formatUnitPrice(difference)}
            badge={
              <Badge
                tone="warning"
                title={t('scales.scalePrice', {
                  price: formatMoney(difference.scalePrice),
                })}
              />
            }
            hasChevron
            onPress={() =>
              navigation.navigate(ROUTES.ITEM_FORM, {
                itemId: difference.itemId,
              })
            }
          />
        )}
      />
    </ScreenContainer>
  );
});
