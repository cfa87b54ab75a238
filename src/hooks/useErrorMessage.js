import { useTranslation } from 'react-i18next';

/** Returns a function that describes any error in the user's words. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return error =>
    error.userMessage ??
    (error.isUnreachable
      ? t('common.unreachable')
      : t('common.unexpectedError'));
}
