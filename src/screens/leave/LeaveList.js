import { PagedList } from '../../components';
import { useDisclosure } from '../../hooks';
import { LeaveRow } from './LeaveRow';
import { LeaveSheet } from './LeaveSheet';

/** A `PagedList` of leave requests, each of which opens in a sheet. */
export function LeaveList({ result, showsMember, ...listProps }) {
  const sheet = useDisclosure();
  const reloadedRequest = result.data?.results.find(
    ({ id }) => id === sheet.value?.id,
  );

  return (
    <>
      <PagedList
        result={result}
        renderRow={request => (
          <LeaveRow
            request={request}
            showsMember={showsMember}
            onPress={sheet.openWith}
          />
        )}
        {...listProps}
      />
      {sheet.isOpen && (
        <LeaveSheet
          request={reloadedRequest ?? sheet.value}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
