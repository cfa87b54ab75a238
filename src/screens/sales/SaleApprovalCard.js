import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ListCard, ValueRow } from '../../components';
import { useAppStore, useQuery } from '../../hooks';

/** Names the owner `memberId`, who overrode a sale's credit limit or accepted it in Review. */
export const SaleApprovalCard = observer(function SaleApprovalCard({
  memberId,
}) {
  const { t } = useTranslation();
  const { employees } = useAppStore();
  const member = useQuery(employees.members).data?.find(
    ({ id }) => id === memberId,
  );

  return (
    member && (
      <ListCard>
        <ValueRow label={t('sales.approvedBy')} value={member.name} />
      </ListCard>
    )
  );
});
