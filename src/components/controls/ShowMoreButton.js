import { useTranslation } from 'react-i18next';

import { LinkButton } from './LinkButton';

export function ShowMoreButton({ rowLimit: { hiddenCount, showMore } }) {
  const { t } = useTranslation();

  return (
    <LinkButton
      title={t('common.showMore', { hiddenCount })}
      onPress={showMore}
    />
  );
}
