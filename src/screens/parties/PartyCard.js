import { useTranslation } from 'react-i18next';

import { ArchiveBoxIcon, CallIcon } from '../../assets/icons';
import {
  AppText,
  Card,
  Column,
  Divider,
  IconButton,
  IconTile,
  Notice,
  Row,
} from '../../components';
import { useAction, useDevice } from '../../hooks';
import { joinDetails } from '../../utils/text';

/** The top of a customer's or supplier's screen. `children` are their figures. */
export function PartyCard({ party, subtitle, children }) {
  const { t } = useTranslation();
  const device = useDevice();
  const call = useAction(() =>
    device.openUrl(`tel:${party.phone.replace(/[^\d+]/g, '')}`),
  );
  const details = joinDetails(party.contactName, party.taxId);

  return (
    <Card gap="md">
      <Row>
        <IconTile name={party.name} tone="indigo" size={52} />
        <Column flex={1}>
          <AppText role="heading" variant="heading">
            {party.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
          )}
        </Column>
        {party.phone !== null && (
          <IconButton
            icon={CallIcon}
            label={t('parties.call', { name: party.name })}
            variant="Bold"
            size={22}
            isTinted
            onPress={call.run}
          />
        )}
      </Row>
      <Divider />
      {children}
      {!party.active && (
        <Notice
          tone="muted"
          icon={ArchiveBoxIcon}
          message={t('parties.archivedNotice')}
        />
      )}
    </Card>
  );
}
