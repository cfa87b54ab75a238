import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Badge,
  Card,
  FigureText,
  ListSkeleton,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { layout } from '../../constants/layout';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { getLocalDay } from '../../utils/dates';
import { getSign } from '../../utils/money';
import { SessionPaymentsSection } from '../treasury/SessionPaymentsSection';
import { CashBreakdown } from './CashBreakdown';
import { CashCorrectionList } from './CashCorrectionList';
import { CashMovementList } from './CashMovementList';
import { describeDifference } from './describeDifference';
import { OpenSessionView } from './OpenSessionView';
import { ScaleCardRow } from './ScaleCardRow';
import { UncoveredSalesNotice } from './UncoveredSalesNotice';

export const CashSessionScreen = observer(function CashSessionScreen({
  route,
}) {
  const { t } = useTranslation();
  const { cash, profile } = useAppStore();
  const result = useQuery(cash.session, route.params.cashSessionId);
  const storeName = profile.getStoreName(result.data?.storeId);

  return (
    <ScreenContainer title={t('cash.session')} subtitle={storeName}>
      <ScrollContent onRefresh={result.load}>
        <QueryView
          result={result}
          skeleton={<ListSkeleton headerHeight={150} rowCount={4} />}
        >
          {session =>
            session.status === 'open' ? (
              <OpenSessionView session={session} storeName={storeName} />
            ) : (
              <>
                <DifferenceCard session={session} />
                <UncoveredSalesNotice
                  storeId={session.storeId}
                  day={getLocalDay(session.openedAt, profile.timeZone)}
                />
                <CashBreakdown session={session} />
                {getSign(session.assumedCashTotal) +
                  getSign(session.scaleCardTotal) >
                  0 && <ScaleCardRow session={session} />}
                {session.corrections.length > 0 && (
                  <CashCorrectionList session={session} />
                )}
                <CashMovementList session={session} />
                <SessionPaymentsSection cashSessionId={session.id} />
              </>
            )
          }
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});

function DifferenceCard({ session }) {
  const { t } = useTranslation();
  const { formatDateTime, formatSignedMoney } = useFormatter();
  const { outcome, tone } = describeDifference(session.difference);

  return (
    <Card role="group" aria-label={t('cash.difference')} gap="sm">
      <Row>
        <AppText variant="bodyStrong" style={layout.fill}>
          {t('cash.difference')}
        </AppText>
        <Badge title={t(`cash.outcomes.${outcome}`)} tone={tone} />
      </Row>
      <FigureText color={tone}>
        {formatSignedMoney(session.difference)}
      </FigureText>
      {session.adjustedDifference !== session.difference && (
        <AppText
          variant="bodyStrong"
          color={describeDifference(session.adjustedDifference).tone}
        >
          {t('cash.adjustedTo', {
            amount: formatSignedMoney(session.adjustedDifference),
          })}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {t('cash.openedOn', {
          date: formatDateTime(session.openedAt),
          name: session.openedByName,
        })}
        {'\n'}
        {t('cash.closedOn', {
          date: formatDateTime(session.closedAt),
          name: session.closedByName,
        })}
      </AppText>
    </Card>
  );
}
