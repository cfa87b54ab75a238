import { useTranslation } from 'react-i18next';

import { MoneyReciveIcon, MoneySendIcon } from '../../assets/icons';
import {
  AppText,
  Badge,
  Button,
  FigureText,
  GradientCard,
  Row,
} from '../../components';
import { layout } from '../../constants/layout';
import { useDisclosure, useFormatter } from '../../hooks';
import { getFirstName, joinDetails } from '../../utils/text';
import { SessionPaymentsSection } from '../treasury/SessionPaymentsSection';
import { CashBreakdown } from './CashBreakdown';
import { CashMovementList } from './CashMovementList';
import { CashMovementSheet } from './CashMovementSheet';

export function OpenSessionView({ session, storeName }) {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatter();
  const movementSheet = useDisclosure();
  const opening = t('cash.openedBy', {
    time: formatRecentTime(session.openedAt),
    name: getFirstName(session.openedByName),
  });

  return (
    <>
      <GradientCard role="group" aria-label={t('cash.expectedInTill')} gap="sm">
        <Row>
          <AppText variant="bodyStrong" color="onFill" style={layout.fill}>
            {t('cash.expectedInTill')}
          </AppText>
          <Badge title={t('cash.open')} tone="onFill" />
        </Row>
        <FigureText color="onFill">{formatMoney(session.expected)}</FigureText>
        <AppText variant="caption" color="onFill">
          {joinDetails(storeName, opening)}
        </AppText>
      </GradientCard>
      <CashBreakdown session={session} />
      <Row align="stretch">
        <Button
          title={t('cash.directions.in')}
          icon={MoneyReciveIcon}
          variant="secondary"
          flex={1}
          requiresConnection
          onPress={() => movementSheet.openWith('in')}
        />
        <Button
          title={t('cash.directions.out')}
          icon={MoneySendIcon}
          variant="secondary"
          flex={1}
          requiresConnection
          onPress={() => movementSheet.openWith('out')}
        />
      </Row>
      <CashMovementList session={session} />
      <SessionPaymentsSection cashSessionId={session.id} />
      {movementSheet.isOpen && (
        <CashMovementSheet
          session={session}
          direction={movementSheet.value}
          onClose={movementSheet.close}
        />
      )}
    </>
  );
}
