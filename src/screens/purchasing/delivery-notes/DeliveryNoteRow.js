import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { TruckFastIcon } from '../../../assets/icons';
import { Badge, ListRow } from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useDayText, useFormatter } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { describeNoteStatus } from '../documents/documentStatuses';

/** With `showsSupplier` the row has no date, which its list shows as a heading. */
export const DeliveryNoteRow = observer(function DeliveryNoteRow({
  note,
  showsSupplier = false,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatDay = useDayText();
  const navigation = useNavigation();
  const { profile } = useAppStore();
  const status = describeNoteStatus(note, t);

  return (
    <ListRow
      icon={TruckFastIcon}
      tone={status.tone}
      title={showsSupplier ? note.supplierName : note.number}
      subtitle={joinDetails(
        showsSupplier ? note.number : formatDay(note.date),
        profile.stores.length > 1 && profile.getStoreName(note.storeId),
      )}
      value={formatMoney(note.total)}
      isValueStruck={note.status === 'cancelled'}
      badge={<Badge {...status} />}
      onPress={() =>
        navigation.push(ROUTES.DELIVERY_NOTE, { deliveryNoteId: note.id })
      }
    />
  );
});
