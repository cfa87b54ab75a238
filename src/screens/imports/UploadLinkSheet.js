import { useTranslation } from 'react-i18next';

import { ExportCurveIcon, GlobalIcon } from '../../assets/icons';
import { AppText, BottomSheet, Button } from '../../components';
import { useAction, useAppStore, useDevice } from '../../hooks';

export function UploadLinkSheet({ target, onClose }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { imports } = useAppStore();
  const opening = useAction(async () =>
    device.openUrl(await imports.createUploadUrl(target)),
  );
  const sharing = useAction(async () =>
    device.shareText(await imports.createUploadUrl(target)),
  );

  return (
    <BottomSheet
      title={t('imports.whereIsFile')}
      footer={
        <>
          <Button
            title={t('imports.openLink')}
            icon={GlobalIcon}
            isBusy={opening.isRunning}
            requiresConnection
            onPress={opening.run}
          />
          <Button
            title={t('imports.shareLink')}
            icon={ExportCurveIcon}
            variant="secondary"
            isBusy={sharing.isRunning}
            requiresConnection
            onPress={sharing.run}
          />
        </>
      }
      onClose={onClose}
    >
      <AppText color="muted">{t('imports.linkHelp')}</AppText>
    </BottomSheet>
  );
}
