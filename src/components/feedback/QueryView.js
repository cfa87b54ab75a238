import { useTranslation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

/** Shows `skeleton` or the error until `result` has data, and then `children(data)`. */
export function QueryView({ result, skeleton = <ListSkeleton />, children }) {
  if (result.data === undefined) {
    return result.error ? (
      <ErrorState error={result.error} onRetry={result.load} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      <RefreshErrorNotice result={result} />
      {children(result.data)}
    </>
  );
}

/** Says that the data on screen may be outdated. The offline banner covers a lost connection. */
export function RefreshErrorNotice({ result }) {
  const { t } = useTranslation();
  if (!result.error || result.error.isUnreachable) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={t('common.refreshFailed')}
      onPress={result.load}
    />
  );
}
