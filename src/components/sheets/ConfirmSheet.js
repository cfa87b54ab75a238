import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { BottomSheet } from './BottomSheet';

/** Asks before an action. It closes when `onConfirm` succeeds and shows why when it fails. */
export function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle,
  variant = 'danger',
  requiresConnection = true,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState(null);
  const confirmation = useAction(async () => {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button
            title={cancelTitle ?? t('common.cancel')}
            variant="secondary"
            flex={1}
            onPress={onClose}
          />
          <Button
            title={confirmTitle}
            variant={variant}
            flex={1}
            isBusy={confirmation.isRunning}
            requiresConnection={requiresConnection}
            onPress={confirmation.run}
          />
        </Row>
      }
    >
      <AppText color="muted">{message}</AppText>
      {children}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}
