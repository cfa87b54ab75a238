import { useIsFocused, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Row } from '../../components';
import { ROUTES } from '../../constants/routes';
import {
  useAppStore,
  useDisclosure,
  useFormatter,
  useQuery,
} from '../../hooks';
import { joinDetails } from '../../utils/text';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import { DismissTicketsSheet } from './DismissTicketsSheet';
import { MatchTicketsSheet } from './MatchTicketsSheet';
import { UnmatchedTicketList } from './UnmatchedTicketList';

const TICKET_PAGE_SIZE = 5;

/** The sheets that match or dismiss an unknown PLU's tickets: all of them, or a chosen one. */
export const ResolvePluFlow = observer(function ResolvePluFlow({
  initialGroup,
  onClose,
}) {
  const { t } = useTranslation();
  const { formatDecimalInput, formatMoney } = useFormatter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { profile, scales } = useAppStore();
  const groups = useQuery(scales.unmatchedPlus).data?.results;
  const { plu } = initialGroup;
  const ticketResult = useQuery(scales.tickets, {
    status: 'unmatched',
    plu,
    limit: TICKET_PAGE_SIZE,
  });
  const [ticket, setTicket] = useState(null);
  const itemPicker = useDisclosure();
  const matchSheet = useDisclosure();
  const dismissSheet = useDisclosure();

  const group =
    groups?.find(candidate => candidate.plu === plu) ?? initialGroup;
  const selection = {
    plu,
    ticketId: ticket?.id ?? group.latestTicketId,
    includeSamePlu: !ticket,
    count: ticket ? 1 : group.ticketCount,
    total: formatMoney((ticket ?? group).total),
  };

  function openItemForm() {
    navigation.navigate(ROUTES.ITEM_FORM, {
      initialValues: {
        plu: String(plu),
        price: formatDecimalInput(ticket?.price ?? group.latestPrice),
      },
    });
  }

  // The flow waits behind the item form, and then offers the new item.
  if (!isFocused) {
    return null;
  }
  if (matchSheet.isOpen) {
    return (
      <MatchTicketsSheet
        selection={selection}
        item={matchSheet.value}
        onDone={onClose}
        onClose={matchSheet.close}
      />
    );
  }
  if (dismissSheet.isOpen) {
    return (
      <DismissTicketsSheet
        selection={selection}
        onDone={onClose}
        onClose={dismissSheet.close}
      />
    );
  }
  if (itemPicker.isOpen) {
    return (
      <ItemPickerSheet
        subtitle={`PLU ${plu}`}
        storeId={profile.currentStore.id}
        onSelect={matchSheet.openWith}
        onClose={itemPicker.close}
      />
    );
  }

  const pickAction = {
    title: t('scales.chooseItem'),
    onPress: itemPicker.open,
  };
  const [mainAction, otherAction] = group.itemId
    ? [
        {
          title: t('scales.matchTo', { name: group.itemName }),
          onPress: () =>
            matchSheet.openWith({
              id: group.itemId,
              name: group.itemName,
              plu,
            }),
        },
        pickAction,
      ]
    : [pickAction, { title: t('scales.createItem'), onPress: openItemForm }];
  return (
    <BottomSheet
      title={`PLU ${plu}`}
      subtitle={joinDetails(
        t('scales.ticketCount', selection),
        selection.total,
      )}
      footer={
        <>
          <Button requiresConnection {...mainAction} />
          <Row align="stretch">
            <Button
              variant="secondary"
              flex={1}
              requiresConnection
              {...otherAction}
            />
            <Button
              title={t('scales.dismiss')}
              variant="dangerSecondary"
              flex={1}
              requiresConnection
              onPress={dismissSheet.open}
            />
          </Row>
        </>
      }
      onClose={onClose}
    >
      <UnmatchedTicketList
        result={ticketResult}
        selectedId={ticket?.id}
        onSelect={setTicket}
      />
    </BottomSheet>
  );
});
