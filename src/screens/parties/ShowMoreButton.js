import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../components';

export function ShowMoreButton({ rowLimit: { hiddenCount, showMore } }) {
  const { t } = useTranslation();

  return (
    <LinkButton
      title={t('treasury.showMore', { hiddenCount })}
      onPress={showMore}
    />
  );
}
