import { useTranslation } from 'react-i18next';

import { CameraSlashIcon } from '../../assets/icons';
import { Notice } from '../../components';
import { useAction, useDevice } from '../../hooks';

/** Says why the camera of `scanner` cannot be used, and leads to the remedy if there is one. */
export function CameraNotice({ scanner }) {
  const { t } = useTranslation();
  const device = useDevice();
  const settingsOpening = useAction(async () => {
    await device.openAppSettings();
    scanner.close();
  });

  if (!scanner.problem) {
    return null;
  }
  const handlersByProblem = {
    denied: scanner.open,
    failed: scanner.open,
    blocked: settingsOpening.run,
  };
  return (
    <Notice
      icon={CameraSlashIcon}
      message={t(`scanning.cameraProblems.${scanner.problem}`)}
      onPress={handlersByProblem[scanner.problem]}
    />
  );
}
