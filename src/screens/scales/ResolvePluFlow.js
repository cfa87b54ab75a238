import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useAppStore, useDisclosure, useQuery } from '../../hooks';
import { buildTicketSelection } from '../../models/scales/ticketSelection';
import { ItemPickerSheet } from '../items/ItemPickerSheet';
import { DismissTicketsSheet } from './DismissTicketsSheet';
import { MatchTicketsSheet } from './MatchTicketsSheet';
import { UnmatchedPluSheet } from './UnmatchedPluSheet';
import { UnmatchedTicketList } from './UnmatchedTicketList';

const TICKET_PAGE_SIZE = 5;

/** The sheets that match or dismiss a PLU's unmatched tickets: all of them, or a chosen one. */
export const ResolvePluFlow = observer(function ResolvePluFlow({
  initialGroup,
  onClose,
}) {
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
  const selection = buildTicketSelection(group, ticket);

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

  return (
    <UnmatchedPluSheet
      selection={selection}
      onChooseItem={itemPicker.open}
      onMatch={matchSheet.openWith}
      onDismiss={dismissSheet.open}
      onClose={onClose}
    >
      <UnmatchedTicketList
        result={ticketResult}
        selectedId={ticket?.id}
        onSelect={setTicket}
      />
    </UnmatchedPluSheet>
  );
});
