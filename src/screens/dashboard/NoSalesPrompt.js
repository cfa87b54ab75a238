import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ShoppingCartIcon } from '../../assets/icons';
import { AppText, Button, Card, Column, IconTile, Row } from '../../components';
import { ROUTES } from '../../constants/routes';

/** A card rather than an `EmptyState`, so that its button fits under the tiles on a small phone. */
export function NoSalesPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card gap="md">
      <Row>
        <IconTile icon={ShoppingCartIcon} />
        <Column flex={1}>
          <AppText role="heading" variant="bodyStrong">
            {t('dashboard.noSales')}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('dashboard.noSalesHelp')}
          </AppText>
        </Column>
      </Row>
      <Button
        title={t('sales.makeSale')}
        onPress={() => navigation.navigate(ROUTES.COUNTER)}
      />
    </Card>
  );
}
