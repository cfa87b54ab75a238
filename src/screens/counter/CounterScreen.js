import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import {
  QueryView,
  Row,
  ScreenContainer,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '../../components';
import { useAppStore } from '../../hooks';
import { FirstItemPrompt } from '../items/FirstItemPrompt';
import { StoreSwitchButton } from '../settings/StoreSwitchButton';
import { ChargeBar } from './ChargeBar';
import { ItemBrowser } from './ItemBrowser';
import { ParkedCartsButton } from './ParkedCartsButton';

const SKELETON_ROW_COUNT = 5;

export const CounterScreen = observer(function CounterScreen() {
  const { t } = useTranslation();
  const { catalog, profile } = useAppStore();
  const hasSeveralStores = profile.activeStores.length > 1;
  const { data, error, load } = catalog;

  return (
    <ScreenContainer
      title={t('counter.title')}
      actions={<ParkedCartsButton />}
      subtitle={hasSeveralStores && profile.currentStore.name}
      leading={<StoreSwitchButton />}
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
