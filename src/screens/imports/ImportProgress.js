import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DocumentTextIcon } from '../../assets/icons';
import { AppText, EmptyState, Notice, Surface } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { useIsImportUnavailable } from './useIsImportUnavailable';

export const ImportProgress = observer(function ImportProgress({ job }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUnavailable = useIsImportUnavailable();
  const { confirmedAt, appliedCount, applicableCount } = job;
  const percent = Math.round((100 * appliedCount) / (applicableCount || 1));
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
            <Surface
              accessible
              role="progressbar"
              aria-label={title}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              color="track"
              style={styles.bar}
            >
              <Surface
                color="primary"
                style={[styles.bar, { width: `${percent}%` }]}
              />
            </Surface>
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

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radii.pill },
});
