import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ExportCurveIcon } from '../../assets/icons';
import { Icon, ListRow } from '../../components';
import { useAppStore, useIsOffline, useShareCsv, useTheme } from '../../hooks';

/** Downloads the export `kind` for the export filter and opens the share sheet with it. */
export const ExportRow = observer(function ExportRow({ kind, icon, tone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { reports } = useAppStore();
  const isOffline = useIsOffline();
  const share = useShareCsv(
    () => reports.downloadExport(kind),
    reports.getExportFileName(kind, t(`reports.files.${kind}.title`)),
  );

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`reports.files.${kind}.title`)}
      subtitle={t(`reports.files.${kind}.description`)}
      trailing={
        share.isRunning ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon icon={ExportCurveIcon} color="blue" size={20} />
        )
      }
      aria-busy={share.isRunning}
      isDisabled={isOffline}
      onPress={share.run}
    />
  );
});
