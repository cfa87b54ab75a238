import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore } from '../../../hooks';
import { describeTransfer } from './describeTransfer';

const NAMED_LINE_COUNT = 2;

/** A transfer as the current store sees it: to or from the other store. */
export const TransferRow = observer(function TransferRow({ transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useAppStore();
  const { state, icon, tone } = describeTransfer(transfer);
  const names = transfer.lines
    .slice(0, NAMED_LINE_COUNT)
    .map(line => line.name)
    .join(', ');
  const unnamedCount = transfer.lines.length - NAMED_LINE_COUNT;

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={
        transfer.fromStoreId === profile.currentStore.id
          ? t('transfers.toStore', {
              store: profile.getStoreName(transfer.toStoreId),
            })
          : t('transfers.fromStore', {
              store: profile.getStoreName(transfer.fromStoreId),
            })
      }
      subtitle={unnamedCount > 0 ? `${names} +${unnamedCount}` : names}
      badge={<Badge title={t(`transfers.statuses.${state}`)} tone={tone} />}
      onPress={() =>
        navigation.navigate(ROUTES.TRANSFER, { transferId: transfer.id })
      }
    />
  );
});
