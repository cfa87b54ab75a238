import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddCircleIcon, Edit2Icon } from '../../assets/icons';
import {
  AppText,
  Column,
  IconTile,
  ListCard,
  Row,
  SectionHeader,
} from '../../components';
import { spacing } from '../../constants/theme';
import { useAppStore, useFormatter } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { useTimeSpanText } from './useTimeSpanText';

export const EditHistory = observer(function EditHistory({ entry }) {
  const { t } = useTranslation();
  const { formatDateTime, formatShortDate } = useFormatter();
  const formatTimeSpan = useTimeSpanText();
  const { profile } = useAppStore();

  function describeOldValues({ oldClockIn, oldClockOut, oldStoreId }) {
    return joinDetails(
      t('timeEntries.oldValues', {
        date: formatShortDate(oldClockIn),
        times: formatTimeSpan({ clockIn: oldClockIn, clockOut: oldClockOut }),
      }),
      oldStoreId !== entry.storeId && profile.getStoreName(oldStoreId),
    );
  }

  return (
    <>
      <SectionHeader title={t('timeEntries.changes')} />
      <ListCard>
        {entry.edits.map(edit => (
          <Row key={edit.id} align="flex-start" style={styles.row}>
            <IconTile
              icon={edit.oldClockIn ? Edit2Icon : AddCircleIcon}
              tone="indigo"
            />
            <Column flex={1}>
              <AppText variant="bodyStrong">{edit.reason}</AppText>
              <AppText variant="caption">
                {edit.oldClockIn
                  ? describeOldValues(edit)
                  : t('timeEntries.added')}
              </AppText>
              <AppText variant="caption" color="muted">
                {joinDetails(edit.editorName, formatDateTime(edit.at))}
              </AppText>
            </Column>
          </Row>
        ))}
      </ListCard>
    </>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
