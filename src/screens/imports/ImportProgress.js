import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { DocumentTextIcon } from '../../assets/icons';
import { AppText, EmptyState, Notice, ProgressBar } from '../../components';
import { useTheme } from '../../hooks';
import { useIsImportUnavailable } from './useIsImportUnavailable';

export const ImportProgress = observer(function ImportProgress({ job }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUnavailable = useIsImportUnavailable();
  const { confirmedAt, appliedCount, applicableCount } = job;
  const title = confirmedAt
    ? t('imports.importingTitle')
    : t('imports.readingTitle');

  return (
    <>
      {isUnavailable && <Notice message={t('imports.unavailable')} />}
      <EmptyState
        icon={DocumentTextIcon}
        title={isUnavailable ? t('imports.waitingTitle') : title}
        message={t('imports.progressHelp')}
      >
        {confirmedAt ? (
          <>
            <ProgressBar
              label={title}
              completedCount={appliedCount}
              totalCount={applicableCount}
            />
            <AppText variant="label" align="center" isTabular>
              {t('imports.progress', { appliedCount, applicableCount })}
            </AppText>
          </>
        ) : (
          !isUnavailable && <ActivityIndicator color={colors.primary} />
        )}
      </EmptyState>
    </>
  );
});
