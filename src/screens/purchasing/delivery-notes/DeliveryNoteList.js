import { observer } from 'mobx-react-lite';

import { PagedList } from '../../../components';
import { useAppStore, useFormatter, useQuery } from '../../../hooks';
import { DeliveryNoteRow } from './DeliveryNoteRow';

export const DeliveryNoteList = observer(function DeliveryNoteList({
  params,
  emptyState,
}) {
  const { formatDayHeading } = useFormatter();
  const { purchasing } = useAppStore();
  const result = useQuery(purchasing.notes, params, {
    keepsPreviousResult: true,
  });

  return (
    <PagedList
      result={result}
      emptyState={emptyState}
      getSectionTitle={note => formatDayHeading(note.date)}
      renderRow={note => <DeliveryNoteRow note={note} showsSupplier />}
    />
  );
});
