import { ErrorState } from '../feedback/ErrorState';
import { FormSkeleton } from '../feedback/Skeleton';
import { ScreenContainer } from '../screen/ScreenContainer';
import { ScrollContent } from '../screen/ScrollContent';

/** Stands in for a `FormScreen` until the query `result` with its initial values has data. */
export function PendingFormScreen({ title, result }) {
  return (
    <ScreenContainer title={title}>
      <ScrollContent>
        {result.error ? (
          <ErrorState error={result.error} onRetry={result.load} />
        ) : (
          <FormSkeleton />
        )}
      </ScrollContent>
    </ScreenContainer>
  );
}
