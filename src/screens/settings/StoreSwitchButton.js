import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ShopIcon } from '../../assets/icons';
import { IconButton } from '../../components';
import { useAppStore, useDisclosure } from '../../hooks';
import { StorePickerSheet } from './StorePickerSheet';

/** A header button that changes the current store. A business with one store has none. */
export const StoreSwitchButton = observer(function StoreSwitchButton() {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const sheet = useDisclosure();

  return (
    profile.activeStores.length > 1 && (
      <>
        <IconButton
          icon={ShopIcon}
          label={t('settings.changeStore')}
          onPress={sheet.open}
        />
        {sheet.isOpen && <StorePickerSheet onClose={sheet.close} />}
      </>
    )
  );
});
