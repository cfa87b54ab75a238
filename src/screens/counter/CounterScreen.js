import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { ShopIcon } from '../../assets/icons';
import {
  IconButton,
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useAppStore, useDisclosure } from '../../hooks';
import { FirstItemPrompt } from '../items/FirstItemPrompt';
import { StorePickerSheet } from '../settings/StorePickerSheet';
import { ChargeBar } from './ChargeBar';
import { ItemBrowser } from './ItemBrowser';
import { ParkedCartsButton } from './ParkedCartsButton';

const SKELETON_ROW_COUNT = 5;

export const CounterScreen = observer(function CounterScreen() {
  const { t } = useTranslation();
  const { catalog, profile } = useAppStore();
  const storePicker = useDisclosure();
  const hasSeveralStores = profile.activeStores.length > 1;
  const { data, error, load } = catalog;

  return (
    <ScreenContainer
      title={t('counter.title')}
      actions={<ParkedCartsButton />}
      subtitle={hasSeveralStores && profile.currentStore.name}
      leading={
        hasSeveralStores && (
          <IconButton
            icon={ShopIcon}
            label={t('settings.changeStore')}
            onPress={storePicker.open}
          />
        )
      }
    >
      {data?.items.length > 0 ? (
        <ItemBrowser />
      ) : (
        <ScrollContent onRefresh={load}>
          <QueryView
            result={{ data, error, load }}
            skeleton={<CounterSkeleton />}
          >
            {() => <FirstItemPrompt />}
          </QueryView>
        </ScrollContent>
      )}
      <ChargeBar />
      {storePicker.isOpen && <StorePickerSheet onClose={storePicker.close} />}
    </ScreenContainer>
  );
});

function CounterSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={50} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Row key={index}>
          <SkeletonBlock flex={1} height={88} />
          <SkeletonBlock flex={1} height={88} />
        </Row>
      ))}
    </Skeleton>
  );
}
