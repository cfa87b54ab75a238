import { useTranslation } from 'react-i18next';

import { Receipt21Icon } from '../../assets/icons';
import { Button, EmptyState, ScreenContainer } from '../../components';
import { SaleList } from '../sales/SaleList';

export function CashSessionSalesScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <ScreenContainer title={t('cash.sessionSales')}>
      <SaleList
        params={{ cashSessionId: route.params.cashSessionId }}
        emptyState={
          <EmptyState
            icon={Receipt21Icon}
            title={t('cash.noSessionSales')}
            message={t('cash.noSessionSalesHelp')}
          >
            <Button
              title={t('cash.backToTill')}
              variant="secondary"
              onPress={navigation.goBack}
            />
          </EmptyState>
        }
      />
    </ScreenContainer>
  );
}
