import { useTranslation } from 'react-i18next';

import { SearchNormal1Icon } from '../../assets/icons';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

/** The state of a list whose search or filters match nothing. */
export function NoResults({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchNormal1Icon}
      title={t('common.noResults')}
      message={t('common.noResultsHelp')}
    >
      <Button
        title={t('common.clearFilters')}
        variant="secondary"
        onPress={onClear}
      />
    </EmptyState>
  );
}
