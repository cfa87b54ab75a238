import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormScreen,
  PendingFormScreen,
  PickerField,
  SelectField,
  showToast,
  TextField,
} from '../../components';
import { useAppForm, useAppStore, useQuery } from '../../hooks';
import { countDays } from '../../utils/dayRanges';
import { buildOptions } from '../../utils/options';
import { joinDetails } from '../../utils/text';
import { LeaveRangePicker } from './LeaveRangePicker';
import { LEAVE_TYPES } from './leaveStyles';

/** An employee requests leave; an owner records an absence, which needs no approval. */
export const LeaveFormScreen = observer(function LeaveFormScreen({
  navigation,
  route,
}) {
  const { t } = useTranslation();
  const { employees, leave, profile } = useAppStore();
  const { isOwner } = profile;
  const members = useQuery(employees.members, undefined, {
    isEnabled: isOwner,
  });
  const form = useAppForm({
    defaultValues: {
      memberId: isOwner ? (route.params?.memberId ?? '') : profile.member.id,
      type: 'vacation',
      range: { from: '', to: '' },
      note: '',
    },
    async onSubmit({ range, note, ...values }, { clientId }) {
      await leave.createRequest({
        ...values,
        ...range,
        clientId,
        note: note.trim() || null,
      });
      showToast(isOwner ? t('leave.recorded') : t('leave.sent'));
      navigation.goBack();
    },
  });
  const [memberId, range] = form.watch(['memberId', 'range']);
  const title = isOwner ? t('leave.recordAbsence') : t('leave.request');

  if (isOwner && !members.data) {
    return <PendingFormScreen title={title} result={members} />;
  }
  return (
    <FormScreen
      form={form}
      title={title}
      submitTitle={joinDetails(
        isOwner ? t('common.save') : t('leave.send'),
        range.from && t('leave.dayCount', { count: countDays(range) }),
      )}
    >
      {isOwner && (
        <Card>
          <SelectField
            form={form}
            name="memberId"
            label={t('common.roles.employee')}
            options={buildOptions(
              members.data.filter(
                ({ id, status }) => status === 'active' || id === memberId,
              ),
            )}
          />
        </Card>
      )}
      <LeaveRangePicker form={form} name="range" memberId={memberId} />
      <Card gap="lg">
        <PickerField
          form={form}
          name="type"
          label={t('leave.type')}
          options={Object.keys(LEAVE_TYPES).map(value => ({
            value,
            label: t(`leave.types.${value}`),
          }))}
        />
        <TextField form={form} name="note" label={t('leave.note')} isOptional />
      </Card>
    </FormScreen>
  );
});
