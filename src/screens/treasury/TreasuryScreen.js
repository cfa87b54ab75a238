import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Wallet3Icon } from '../../assets/icons';
import {
  Button,
  Card,
  ChipRow,
  DateFilterChip,
  EmptyState,
  FigureRow,
  FilterChip,
  ListSkeleton,
  NoResults,
  PagedList,
  ScreenContainer,
  SegmentedControl,
} from '../../components';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { combineResults } from '../../utils/combineResults';
import { getPeriodRange } from '../../utils/dates';
import { buildMethodOptions } from './paymentMethods';
import { PaymentRow } from './PaymentRow';
import { RecordPaymentButton } from './RecordPaymentButton';

const DIRECTIONS = ['collection', 'supplierPayment'];

export const TreasuryScreen = observer(function TreasuryScreen() {
  const { t } = useTranslation();
  const { formatDayHeading, formatMoney } = useFormatter();
  const { profile, treasury } = useAppStore();
  const [direction, setDirection] = useState('collection');
  const [dates, setDates] = useState({ period: 'month' });
  const [method, setMethod] = useState(null);
  const today = profile.getToday();
  const filters = {
    method,
    ...(dates.range ?? getPeriodRange(dates.period, today)),
  };
  const list = useQuery(treasury.payments, { direction, ...filters });
  const summary = useQuery(treasury.summary, filters, {
    keepsPreviousResult: true,
  });

  function clearFilters() {
    setDates({ period: 'all' });
    setMethod(null);
  }

  return (
    <ScreenContainer
      title={t('treasury.title')}
      toolbar={
        <>
          <SegmentedControl
            options={DIRECTIONS.map(value => ({
              value,
              label: t(`treasury.directions.${value}.tab`),
            }))}
            value={direction}
            onChange={setDirection}
          />
          <ChipRow>
            <DateFilterChip value={dates} today={today} onChange={setDates} />
            <FilterChip
              title={t('treasury.method')}
              options={[
                { value: null, label: t('treasury.anyMethod') },
                ...buildMethodOptions(t),
              ]}
              value={method}
              onChange={setMethod}
            />
          </ChipRow>
        </>
      }
      footer={<RecordPaymentButton direction={direction} />}
    >
      <PagedList
        result={combineResults(list, summary)}
        header={
          list.data?.results.length > 0 &&
          summary.data && (
            <Card>
              <FigureRow
                figures={[
                  {
                    label: t('treasury.collected'),
                    value: formatMoney(summary.data.collectionTotal),
                    color: 'success',
                  },
                  {
                    label: t('treasury.paidOut'),
                    value: formatMoney(summary.data.supplierPaymentTotal),
                  },
                ]}
              />
            </Card>
          )
        }
        skeleton={<ListSkeleton headerHeight={82} />}
        getSectionTitle={payment => formatDayHeading(payment.date)}
        renderRow={payment => <PaymentRow payment={payment} showsParty />}
        emptyState={
          method ? (
            <NoResults onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={Wallet3Icon}
              title={t(`treasury.directions.${direction}.empty`)}
              message={t(`treasury.directions.${direction}.emptyHelp`)}
            >
              {dates.period !== 'all' && (
                <Button
                  title={t('treasury.showAllDates')}
                  variant="secondary"
                  onPress={clearFilters}
                />
              )}
            </EmptyState>
          )
        }
      />
    </ScreenContainer>
  );
});
