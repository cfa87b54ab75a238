import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box1Icon, Wallet3Icon } from '../../assets/icons';
import {
  AppText,
  Card,
  Column,
  FigureText,
  IconTile,
  Row,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { spacing } from '../../constants/theme';
import { useFormatter, useIsLargeText } from '../../hooks';

export function StatusTiles({ figures }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const isTillOpen = figures.cashBalance !== null;
  const cashText = isTillOpen
    ? formatMoney(figures.cashBalance)
    : t('cash.closed');
  const lowStockText = t('common.itemCount', { count: figures.lowStockCount });

  return (
    <Row align="stretch">
      <StatusTile
        icon={Wallet3Icon}
        tone={isTillOpen ? 'success' : 'muted'}
        label={t('dashboard.cashInTill')}
        value={cashText}
        siblingText={lowStockText}
        onPress={() => navigation.navigate(ROUTES.CASH)}
      />
      <StatusTile
        icon={Box1Icon}
        tone={figures.lowStockCount > 0 ? 'danger' : 'muted'}
        label={t('dashboard.lowStock')}
        value={lowStockText}
        siblingText={cashText}
        onPress={() =>
          navigation.navigate(ROUTES.ITEMS, {
            tab: 'stock',
            stockFilter: 'low',
          })
        }
      />
    </Row>
  );
}

function StatusTile({ icon, tone, label, value, siblingText, onPress }) {
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={onPress} style={styles.tile}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <Column flex={1}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <FigureText variant="heading" siblingTexts={[siblingText]}>
          {value}
        </FigureText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
});
