import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChoiceField,
  FormScreen,
  MoneyField,
  PendingFormScreen,
  showToast,
  SwitchField,
  TextField,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppForm,
  useAppStore,
  useFormatter,
  useQuery,
  useRecordCreation,
} from '../../hooks';
import { pickChanges } from '../../utils/changes';
import { parseDecimal } from '../../utils/decimalInput';
import { MemberStatusButton } from './MemberStatusButton';

const ROLES = ['employee', 'owner'];

function buildBody({ hourlyCost, ...values }) {
  return { ...values, hourlyCost: parseDecimal(hourlyCost) ?? '0' };
}

export const EmployeeFormScreen = observer(function EmployeeFormScreen({
  route,
}) {
  const memberId = route.params?.memberId;
  const { t } = useTranslation();
  const { employees } = useAppStore();
  const result = useQuery(employees.member, memberId, {
    isEnabled: Boolean(memberId),
  });

  if (memberId && !result.data) {
    return <PendingFormScreen title={t('employees.edit')} result={result} />;
  }
  return <EmployeeForm member={result.data} />;
});

function EmployeeForm({ member }) {
  const { t } = useTranslation();
  const { formatDecimalInput } = useFormatter();
  const navigation = useNavigation();
  const { employees } = useAppStore();
  const savedValues = {
    name: member?.name ?? '',
    role: member?.role ?? 'employee',
    canSell: member?.canSell ?? true,
    hourlyCost: member ? formatDecimalInput(member.hourlyCost) : '',
  };
  const saveNewMember = useRecordCreation({
    createRecord: employees.inviteMember,
    updateRecord: employees.updateMember,
  });
  const form = useAppForm({
    values: savedValues,
    async onSubmit(values, { clientId }) {
      const body = buildBody(values);
      if (member) {
        await employees.updateMember(
          member.id,
          pickChanges(body, buildBody(savedValues)),
        );
        showToast(t('common.saved'));
        navigation.goBack();
      } else {
        const { id } = await saveNewMember({ ...body, clientId });
        showToast(t('employees.codeCreated'));
        navigation.replace(ROUTES.EMPLOYEE_DETAIL, { memberId: id });
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={member ? t('employees.edit') : t('employees.invite')}
      submitTitle={member ? t('common.save') : t('employees.createInviteCode')}
    >
      <Card gap="lg">
        <TextField
          form={form}
          name="name"
          label={t('common.name')}
          autoCapitalize="words"
          nextName="hourlyCost"
        />
        <MoneyField
          form={form}
          name="hourlyCost"
          label={t('employees.hourlyCost')}
          hint={t('employees.hourlyCostHint')}
          isOptional
        />
        <ChoiceField
          form={form}
          name="role"
          label={t('employees.role')}
          options={ROLES.map(role => ({
            value: role,
            label: t(`common.roles.${role}`),
            description: t(`employees.roleDescriptions.${role}`),
          }))}
        />
        {form.watch('role') === 'employee' && (
          <SwitchField
            form={form}
            name="canSell"
            label={t('employees.canSell')}
            hint={t('employees.canSellHint')}
          />
        )}
      </Card>
      {member && <MemberStatusButton member={member} />}
    </FormScreen>
  );
}
