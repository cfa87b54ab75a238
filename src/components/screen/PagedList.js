import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { QueryView, RefreshErrorNotice } from '../feedback/QueryView';
import { CardList } from './CardList';
import { ScrollContent } from './ScrollContent';

/** A `CardList` of a paged query's result, with its loading, error and empty states. */
export function PagedList({
  result,
  header,
  emptyState,
  skeleton,
  ...listProps
}) {
  const { t } = useTranslation();

  if (!result.data?.results.length) {
    // An empty page that could not be reloaded does not show that the list is still empty.
    const data = result.error?.isUnreachable ? undefined : result.data;
    return (
      <ScrollContent onRefresh={result.load}>
        {header}
        <QueryView result={{ ...result, data }} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      </ScrollContent>
    );
  }

  const hasHeader = Boolean(header) || result.error?.isUnreachable === false;
  return (
    <CardList
      records={result.data.results}
      header={
        hasHeader && (
          <>
            {header}
            <RefreshErrorNotice result={result} />
          </>
        )
      }
      footer={
        result.data.nextCursor ? (
          <Button
            title={t('common.loadMore')}
            variant="secondary"
            isBusy={result.isLoadingMore}
            requiresConnection
            onPress={result.loadMore}
          />
        ) : null
      }
      onRefresh={result.load}
      onEndReached={result.loadMore}
      {...listProps}
    />
  );
}
