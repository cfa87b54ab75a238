import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShopIcon, TruckFastIcon } from '../../../assets/icons';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  NoResults,
  PagedList,
  Toolbar,
} from '../../../components';
import { ROUTES } from '../../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../../hooks';
import { TransferRow } from './TransferRow';

const STATUSES = ['sent', 'draft', 'received', 'cancelled'];

export const TransferTab = observer(function TransferTab() {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatter();
  const { profile, transfers } = useAppStore();
  const [status, setStatus] = useState(null);
  const result = useQuery(transfers.list, {
    storeId: profile.currentStore.id,
    status,
  });
  const hasNoTransfers = status === null && result.data?.results.length === 0;

  return (
    <>
      {!hasNoTransfers && (
        <Toolbar>
          <ChipRow>
            <Chip
              title={t('common.all')}
              isSelected={status === null}
              onPress={() => setStatus(null)}
            />
            {STATUSES.map(value => (
              <Chip
                key={value}
                title={t(`transfers.statuses.${value}`)}
                isSelected={status === value}
                onPress={() => setStatus(value)}
              />
            ))}
          </ChipRow>
        </Toolbar>
      )}
      <PagedList
        key={status}
        result={result}
        getSectionTitle={transfer => formatDayHeading(transfer.at)}
        renderRow={transfer => <TransferRow transfer={transfer} />}
        emptyState={
          status ? (
            <NoResults onClear={() => setStatus(null)} />
          ) : (
            <FirstTransferPrompt storeCount={profile.activeStores.length} />
          )
        }
      />
    </>
  );
});

function FirstTransferPrompt({ storeCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return storeCount > 1 ? (
    <EmptyState
      icon={TruckFastIcon}
      title={t('transfers.empty')}
      message={t('transfers.emptyHelp')}
    >
      <Button
        title={t('transfers.createFirst')}
        requiresConnection
        onPress={() => navigation.navigate(ROUTES.TRANSFER_FORM)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ShopIcon}
      title={t('transfers.singleStore')}
      message={t('transfers.singleStoreHelp')}
    >
      <Button
        title={t('transfers.manageStores')}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.STORES)}
      />
    </EmptyState>
  );
}
