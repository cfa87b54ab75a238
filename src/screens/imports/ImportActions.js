import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAction, useAppStore } from '../../hooks';
import { countChangingRows } from '../../models/scales/importStage';

export function ImportActions({ job, stage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imports } = useAppStore();
  const confirmation = useAction(() => imports.confirmImport(job.id));
  const count = countChangingRows(job);

  if (stage === 'asking') {
    return (
      <Button
        title={t('imports.answer')}
        onPress={() =>
          navigation.navigate(ROUTES.IMPORT_MAPPING, { importId: job.id })
        }
      />
    );
  }
  if (stage === 'ready' && count > 0) {
    return (
      <Button
        title={t('imports.confirm', {
          records: t(`imports.recordCounts.${job.kind}`, { count }),
        })}
        isBusy={confirmation.isRunning}
        requiresConnection
        onPress={confirmation.run}
      />
    );
  }
  return (
    <Button
      title={t('common.done')}
      variant="secondary"
      onPress={navigation.goBack}
    />
  );
}
