import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  ListCard,
  QueryView,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery } from '../../hooks';
import { PriceChangeRow } from './PriceChangeRow';

const PAGE_SIZE = 10;

export const PriceChangeHistory = observer(function PriceChangeHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prices } = useAppStore();
  const result = useQuery(prices.list, { limit: PAGE_SIZE });

  function renderChanges({ results }) {
    if (results.length === 0) {
      return (
        <Card>
          <AppText color="muted">{t('prices.noHistory')}</AppText>
        </Card>
      );
    }
    return (
      <ListCard>
        {results.map(change => (
          <PriceChangeRow
            key={change.id}
            change={change}
            onPress={() =>
              navigation.navigate(ROUTES.PRICE_CHANGE, {
                priceChangeId: change.id,
              })
            }
          />
        ))}
      </ListCard>
    );
  }

  return (
    <>
      <SectionHeader title={t('prices.history')} />
      <QueryView result={result}>{renderChanges}</QueryView>
      {Boolean(result.data?.nextCursor) && (
        <Button
          title={t('common.loadMore')}
          variant="secondary"
          isBusy={result.isLoadingMore}
          requiresConnection
          onPress={result.loadMore}
        />
      )}
    </>
  );
});
