import { ListCard } from '../../components';
import { useDisclosure } from '../../hooks';
import { LeaveRow } from './LeaveRow';
import { LeaveSheet } from './LeaveSheet';

/** A short list of several members' requests, each of which opens in a sheet. */
export function TeamLeaveCard({ requests }) {
  const sheet = useDisclosure();
  const openRequest = requests.find(({ id }) => id === sheet.value?.id);

  return (
    <>
      <ListCard>
        {requests.map(request => (
          <LeaveRow
            key={request.id}
            request={request}
            showsMember
            onPress={sheet.openWith}
          />
        ))}
      </ListCard>
      {openRequest && (
        <LeaveSheet request={openRequest} onClose={sheet.close} />
      )}
    </>
  );
}
