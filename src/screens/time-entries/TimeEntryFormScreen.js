import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  PendingFormScreen,
  SelectField,
  showToast,
  SwitchField,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useQuery } from '../../hooks';
import { buildOptions } from '../../utils/options';
import { formatDuration } from '../../utils/workTime';
import { InstantField } from './InstantField';
import {
  buildEntryBody,
  buildEntryValues,
  buildNewEntryValues,
  moveClockOut,
} from './timeEntryFormValues';

export const TimeEntryFormScreen = observer(function TimeEntryFormScreen({
  navigation,
  route,
}) {
  const { memberId, timeEntryId } = route.params;
  const { t } = useTranslation();
  const { employees, timeEntries } = useAppStore();
  const result = useQuery(
    timeEntryId ? timeEntries.detail : employees.member,
    timeEntryId ?? memberId,
  );
  const title = timeEntryId
    ? t('timeEntries.editEntry')
    : t('timeEntries.addEntry');

  if (!result.data) {
    return <PendingFormScreen title={title} result={result} />;
  }
  const subject = timeEntryId
    ? { entry: result.data }
    : { member: result.data };
  return (
    <TimeEntryForm title={title} onDone={navigation.goBack} {...subject} />
  );
});

/** Edits `entry`, or adds one for `member`. */
const TimeEntryForm = observer(function TimeEntryForm({
  title,
  entry,
  member,
  onDone,
}) {
  const { t } = useTranslation();
  const { profile, timeEntries } = useAppStore();
  const { timeZone } = profile;
  const [openedAt] = useState(Date.now);
  const form = useAppForm({
    values: entry
      ? buildEntryValues(entry, openedAt)
      : buildNewEntryValues({
          storeId: profile.currentStore.id,
          today: profile.getToday(),
          timeZone,
        }),
    async onSubmit(values, { clientId }) {
      const body = buildEntryBody(values, entry);
      if (entry) {
        await timeEntries.updateEntry(entry.id, body);
      } else {
        await timeEntries.createEntry({
          ...body,
          clientId,
          memberId: member.id,
        });
      }
      showToast(t('timeEntries.saved'));
      onDone();
    },
  });
  const [clockIn, clockOut, isOpen] = form.watch([
    'clockIn',
    'clockOut',
    'isOpen',
  ]);
  const minutes = differenceInMinutes(clockOut, clockIn);
  const stores = profile.stores.filter(
    store => store.active || store.id === entry?.storeId,
  );

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={entry?.memberName ?? member.name}
    >
      <Card gap="lg">
        <InstantField
          form={form}
          name="clockIn"
          label={t('timeEntries.start')}
          timeZone={timeZone}
          onDayChange={
            entry
              ? undefined
              : days =>
                  form.setValue(
                    'clockOut',
                    moveClockOut(clockOut, days, timeZone),
                    { shouldDirty: true },
                  )
          }
        />
        {(entry?.clockOut === null || isOpen) && (
          <SwitchField
            form={form}
            name="isOpen"
            label={t('timeEntries.stillClockedIn')}
            hint={t('timeEntries.stillClockedInHint')}
          />
        )}
        {!isOpen && (
          <InstantField
            form={form}
            name="clockOut"
            label={t('timeEntries.end')}
            hint={
              minutes >= 0
                ? t('timeEntries.total', { duration: formatDuration(minutes) })
                : t('timeEntries.overnightHint')
            }
            timeZone={timeZone}
          />
        )}
        {stores.length > 1 && (
          <SelectField
            form={form}
            name="storeId"
            label={t('common.store')}
            options={buildOptions(stores)}
          />
        )}
        <TextField
          form={form}
          name="reason"
          label={t('common.reason')}
          hint={t('timeEntries.reasonHint')}
        />
      </Card>
    </FormScreen>
  );
});
