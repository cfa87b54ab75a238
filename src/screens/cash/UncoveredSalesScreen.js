import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Wallet3Icon } from '../../assets/icons';
import {
  Button,
  ChipRow,
  DateFilterChip,
  EmptyState,
  ScreenContainer,
} from '../../components';
import { useAppStore, useToday } from '../../hooks';
import { getPeriodRange } from '../../utils/dates';
import { SaleList } from '../sales/SaleList';
import { UNCOVERED_SALE_FILTERS } from './UncoveredSalesNotice';

export const UncoveredSalesScreen = observer(function UncoveredSalesScreen({
  navigation,
  route,
}) {
  const { storeId, day } = route.params;
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const today = useToday();
  const [dates, setDates] = useState(
    day === today
      ? { period: 'today' }
      : { period: 'custom', range: { from: day, to: day } },
  );

  return (
    <ScreenContainer
      title={t('cash.uncoveredSales')}
      subtitle={profile.getStoreName(storeId)}
      toolbar={
        <ChipRow>
          <DateFilterChip value={dates} today={today} onChange={setDates} />
        </ChipRow>
      }
    >
      <SaleList
        params={{
          ...UNCOVERED_SALE_FILTERS,
          storeId,
          ...(dates.range ?? getPeriodRange(dates.period, today)),
        }}
        emptyState={
          <EmptyState
            icon={Wallet3Icon}
            title={t('cash.noUncoveredSales')}
            message={t('cash.noUncoveredSalesHelp')}
          >
            <Button
              title={t('cash.backToTill')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </ScreenContainer>
  );
});
