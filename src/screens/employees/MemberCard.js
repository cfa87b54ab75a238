import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeyIcon } from '../../assets/icons';
import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  IconButton,
  IconTile,
  Row,
} from '../../components';
import { useAppStore, useFormatter, useNow } from '../../hooks';
import { getSign } from '../../utils/money';
import { calculateTotals } from '../../utils/workTime';
import { ClockStatusBadge } from '../time-entries/ClockStatusBadge';
import { HourTotals } from '../time-entries/HourTotals';

export const MemberCard = observer(function MemberCard({
  member,
  summary,
  onResetPassword,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { profile } = useAppStore();
  const now = useNow();
  const { id, name, email, role, status, canSell, hourlyCost, openEntry } =
    member;

  return (
    <Card gap="md">
      <Row>
        <IconTile name={name} tone="indigo" size={52} />
        <Column flex={1}>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <AppText variant="caption" color="muted" selectable>
            {email ?? t('employees.notJoined')}
          </AppText>
        </Column>
        {status === 'active' && id !== profile.member.id && (
          <IconButton
            icon={KeyIcon}
            label={t('employees.resetCode')}
            isTinted
            requiresConnection
            onPress={onResetPassword}
          />
        )}
      </Row>
      <Row gap="sm" style={styles.badges}>
        {status === 'disabled' && (
          <Badge title={t('employees.accountDisabled')} tone="danger" />
        )}
        {status === 'invited' && (
          <Badge title={t('employees.invitePending')} tone="warning" />
        )}
        {(status === 'active' || openEntry) && (
          <ClockStatusBadge openEntry={openEntry} />
        )}
        {role === 'employee' && (
          <Badge
            title={canSell ? t('employees.canSell') : t('employees.cannotSell')}
            tone={canSell ? 'blue' : 'muted'}
          />
        )}
        {getSign(hourlyCost) > 0 && (
          <Badge
            title={t('employees.costPerHour', {
              amount: formatMoney(hourlyCost),
            })}
            tone="muted"
          />
        )}
      </Row>
      {summary && (
        <>
          <Divider />
          <HourTotals
            totals={calculateTotals(summary, now, profile.timeZone)}
          />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
});
