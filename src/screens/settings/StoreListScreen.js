import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ShopIcon } from '../../assets/icons';
import {
  Badge,
  CreateCard,
  ListCard,
  ListRow,
  ScreenContainer,
  ScrollContent,
} from '../../components';
import { useAppStore, useDisclosure } from '../../hooks';
import { StoreSheet } from './StoreSheet';

export const StoreListScreen = observer(function StoreListScreen() {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const storeSheet = useDisclosure();

  return (
    <ScreenContainer title={t('settings.stores')}>
      <ScrollContent onRefresh={profile.load}>
        <CreateCard title={t('settings.newStore')} onPress={storeSheet.open} />
        <ListCard>
          {profile.stores.map(store => (
            <ListRow
              key={store.id}
              icon={ShopIcon}
              tone={store.active ? 'indigo' : 'muted'}
              title={store.name}
              subtitle={
                store === profile.currentStore && t('settings.currentStore')
              }
              badge={
                !store.active && (
                  <Badge title={t('settings.storeArchived')} tone="muted" />
                )
              }
              hasChevron
              onPress={() => storeSheet.openWith(store)}
            />
          ))}
        </ListCard>
      </ScrollContent>
      {storeSheet.isOpen && (
        <StoreSheet store={storeSheet.value} onClose={storeSheet.close} />
      )}
    </ScreenContainer>
  );
});
