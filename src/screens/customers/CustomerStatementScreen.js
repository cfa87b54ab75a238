import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportCurveIcon, InfoCircleIcon } from '../../assets/icons';
import {
  Button,
  ChipRow,
  DateFilterChip,
  ListSkeleton,
  Notice,
  QueryView,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore, useQuery, useShareView } from '../../hooks';
import { combineResults } from '../../utils/combineResults';
import { getPeriodRange } from '../../utils/dates';
import { StatementCard } from './StatementCard';

export const CustomerStatementScreen = observer(
  function CustomerStatementScreen({ route }) {
    const { customerId } = route.params;
    const { t } = useTranslation();
    const { customers, profile } = useAppStore();
    const [dates, setDates] = useState({ period: 'all' });
    const today = profile.getToday();
    const range = dates.range ?? getPeriodRange(dates.period, today);
    const customer = useQuery(customers.detail, customerId);
    const statement = useQuery(customers.statement, { customerId, ...range });
    const result = {
      ...combineResults(statement, customer),
      data: customer.data && statement.data,
    };
    const { viewRef, share, isSharing } = useShareView(
      `statement-${range.to ?? today}`,
    );

    return (
      <ScreenContainer
        title={t('customers.statement')}
        toolbar={
          <ChipRow>
            <DateFilterChip value={dates} today={today} onChange={setDates} />
          </ChipRow>
        }
        footer={
          result.data && (
            <Button
              title={t('common.share')}
              icon={ExportCurveIcon}
              isBusy={isSharing}
              onPress={share}
            />
          )
        }
      >
        <ScrollContent onRefresh={result.load}>
          <QueryView
            result={result}
            skeleton={<ListSkeleton headerHeight={96} />}
          >
            {data => (
              <>
                {data.isTruncated && (
                  <Notice
                    tone="blue"
                    icon={InfoCircleIcon}
                    message={t('customers.statementTruncated', {
                      rowCount: data.rows.length,
                    })}
                  />
                )}
                <StatementCard
                  ref={viewRef}
                  customer={customer.data}
                  statement={data}
                  range={range}
                />
              </>
            )}
          </QueryView>
        </ScrollContent>
      </ScreenContainer>
    );
  },
);
