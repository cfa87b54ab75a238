import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';

/** A form's submit button, under the refusal that belongs to no single field. */
export function FormFooter({
  form,
  title,
  variant,
  requiresConnection = true,
}) {
  const { t } = useTranslation();
  return (
    <>
      {form.submitError && <Notice tone="danger" message={form.submitError} />}
      <Button
        title={title ?? t('common.save')}
        variant={variant}
        isBusy={form.isSubmitting}
        requiresConnection={requiresConnection}
        onPress={form.submit}
      />
    </>
  );
}
