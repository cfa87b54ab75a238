import { useTranslation } from 'react-i18next';

import { CloudCrossIcon, DangerIcon } from '../../assets/icons';
import { useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const retry = useAction(onRetry);
  return (
    <EmptyState
      icon={error.isUnreachable ? CloudCrossIcon : DangerIcon}
      tone={error.isUnreachable ? 'muted' : 'danger'}
      title={
        error.isUnreachable ? t('common.noConnection') : t('common.loadFailed')
      }
      message={getErrorMessage(error)}
    >
      <Button
        title={t('common.retry')}
        variant="secondary"
        isBusy={retry.isRunning}
        onPress={retry.run}
      />
      {children}
    </EmptyState>
  );
}
