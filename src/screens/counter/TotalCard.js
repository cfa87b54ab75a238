import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, FigureText, GradientFill } from '../../components';
import { radii } from '../../constants/theme';
import { useFormatter, useTheme } from '../../hooks';

export function TotalCard({ total }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();

  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('counter.totalToPay')}: ${formatMoney(total)}`}
      style={styles.card}
    >
      <GradientFill
        colors={[colors.blueTint, colors.card]}
        borderRadius={radii.card}
        isVertical
      />
      <AppText variant="caption" color="muted" align="center">
        {t('counter.totalToPay')}
      </AppText>
      <FigureText variant="hero" color="blue" align="center">
        {formatMoney(total)}
      </FigureText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 20 },
});
