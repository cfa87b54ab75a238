import { useTranslation } from 'react-i18next';

import { CalendarIcon } from '../../assets/icons';
import {
  EmptyState,
  QueryView,
  Skeleton,
  SkeletonBlock,
} from '../../components';

/** A `QueryView` for reports. Retrying cannot fix a range over the limit, so it is not offered. */
export function ReportView({ result, children }) {
  const { t } = useTranslation();
  if (result.error?.code === 'date_range_too_long') {
    return (
      <EmptyState
        icon={CalendarIcon}
        tone="warning"
        title={t('reports.rangeTooLong')}
        message={result.error.userMessage}
      />
    );
  }
  return (
    <QueryView result={result} skeleton={<ReportSkeleton />}>
      {children}
    </QueryView>
  );
}

function ReportSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={360} />
      <SkeletonBlock height={200} />
    </Skeleton>
  );
}
