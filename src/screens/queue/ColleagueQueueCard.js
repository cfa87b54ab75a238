import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  showToast,
} from '../../components';
import { useAction, useAppStore } from '../../hooks';

export function ColleagueQueueCard({ colleagueQueue }) {
  const { t } = useTranslation();
  const { sync } = useAppStore();
  const { name } = colleagueQueue.author;
  const handover = useAction(async () => {
    await sync.handOverQueue(colleagueQueue);
    showToast(t('offline.sentToReview'));
  });

  return (
    <Card gap="md">
      <Row>
        <IconTile name={name} tone="warning" />
        <Column flex={1}>
          <AppText variant="bodyStrong">
            {t('offline.colleagueQueue', {
              name,
              count: colleagueQueue.entries.length,
            })}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('offline.colleagueQueueHelp')}
          </AppText>
        </Column>
      </Row>
      <Button
        title={t('offline.sendToReview')}
        variant="secondary"
        isBusy={handover.isRunning}
        requiresConnection
        onPress={handover.run}
      />
    </Card>
  );
}
