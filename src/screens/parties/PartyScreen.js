import { Edit2Icon } from '../../assets/icons';
import {
  IconButton,
  ListSkeleton,
  QueryView,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { RecordPaymentButton } from '../treasury/RecordPaymentButton';

/** The frame of a customer's or supplier's screen. `children(party)` is its list. */
export function PartyScreen({
  title,
  editTitle,
  direction,
  result,
  canRecordPayment = true,
  onEdit,
  children,
}) {
  const party = result.data;

  return (
    <ScreenContainer
      title={title}
      actions={
        party && (
          <IconButton
            icon={Edit2Icon}
            label={editTitle}
            requiresConnection
            onPress={onEdit}
          />
        )
      }
      footer={
        party &&
        canRecordPayment && (
          <RecordPaymentButton direction={direction} partyId={party.id} />
        )
      }
    >
      {party ? (
        children(party)
      ) : (
        <ScrollContent>
          <QueryView
            result={result}
            skeleton={<ListSkeleton headerHeight={160} rowCount={4} />}
          />
        </ScrollContent>
      )}
    </ScreenContainer>
  );
}
