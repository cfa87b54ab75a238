import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Badge, GradientCard } from '../../components';
import { layout } from '../../constants/layout';
import { ROUTES } from '../../constants/routes';
import { radii, spacing } from '../../constants/theme';
import { useAppStore, useFormatter } from '../../hooks';

export const ChargeBar = observer(function ChargeBar() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const { cart } = useAppStore();

  if (cart.isEmpty) {
    return null;
  }
  return (
    <GradientCard
      aria-label={`${t('counter.charge')} ${formatMoney(cart.total)}`}
      onPress={() => navigation.navigate(ROUTES.PAYMENT)}
      style={styles.bar}
    >
      <Badge tone="onFill" title={String(cart.lines.length)} />
      <AppText variant="button" color="onFill" style={layout.fill}>
        {t('counter.charge')}
      </AppText>
      <AppText variant="title" color="onFill">
        {formatMoney(cart.total)}
      </AppText>
    </GradientCard>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingVertical: 15,
    borderRadius: radii.control,
  },
});
