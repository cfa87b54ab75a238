import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { DocumentDownloadIcon, DocumentUploadIcon } from '../../assets/icons';
import {
  Button,
  QueryView,
  ScreenContainer,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useQuery } from '../../hooks';
import { StoreSwitchButton } from '../settings/StoreSwitchButton';
import { ScaleKeyList } from './ScaleKeyList';
import { ScaleStatusCard } from './ScaleStatusCard';
import { TerminalList } from './TerminalList';
import { usePriceListExport } from './usePriceListExport';

export const ScalesScreen = observer(function ScalesScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile, scales } = useAppStore();
  const store = profile.currentStore;
  const result = useQuery(scales.overview, store.id);
  const priceListExport = usePriceListExport();

  return (
    <ScreenContainer
      title={t('scales.title')}
      subtitle={store.name}
      actions={<StoreSwitchButton />}
    >
      <ScrollContent onRefresh={result.load}>
        <QueryView result={result}>
          {overview => (
            <>
              <ScaleStatusCard store={store} overview={overview} />
              <TerminalList latestTickets={overview.latestTickets} />
              <ScaleKeyList store={store} scaleKeys={overview.keys} />
              <SectionHeader title={t('scales.files')} />
              <Button
                title={t('scales.importTickets')}
                icon={DocumentUploadIcon}
                variant="secondary"
                onPress={() =>
                  navigation.navigate(ROUTES.IMPORTS, { kind: 'scaleTickets' })
                }
              />
              <Button
                title={t('scales.exportPriceList')}
                icon={DocumentDownloadIcon}
                variant="secondary"
                isBusy={priceListExport.isRunning}
                requiresConnection
                onPress={priceListExport.run}
              />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </ScreenContainer>
  );
});
