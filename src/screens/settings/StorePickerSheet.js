import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components';
import { useAppStore } from '../../hooks';
import { buildOptions } from '../../utils/options';

export const StorePickerSheet = observer(function StorePickerSheet({
  onClose,
}) {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  return (
    <OptionSheet
      title={t('settings.changeStore')}
      options={buildOptions(profile.activeStores)}
      value={profile.currentStore.id}
      onSelect={profile.chooseStore}
      onClose={onClose}
    />
  );
});
