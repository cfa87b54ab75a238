import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useAppStore } from '../../hooks';

export function EmptyReport({ icon, title }) {
  const { t } = useTranslation();
  const { filter } = useAppStore().reports;
  return (
    <EmptyState icon={icon} title={title} message={t('reports.emptyHelp')}>
      <Button
        title={t('reports.showPreviousPeriod')}
        variant="secondary"
        onPress={() => filter.shiftPeriod(-1)}
      />
    </EmptyState>
  );
}
