import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row } from '../../components';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useFormatter, usePriceText } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { useTicketCalculationText } from '../scales/useTicketCalculationText';

/** Shows a row's values as the server read them, so that a wrong unit or date order is visible. */
export function ImportRow({ row }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { formatUnitPrice } = usePriceText();
  const formatCalculation = useTicketCalculationText();
  const { at, plu, price, total, unit } = row.record;
  const rowName = t('imports.row', { number: row.rowNumber });
  const details = at
    ? joinDetails(formatDateTime(at), formatCalculation(row.record))
    : plu && `PLU ${plu}`;
  const value = total
    ? formatMoney(total)
    : price && unit && formatUnitPrice(row.record);
  const isRowNamed = !row.title || row.messages[0]?.startsWith(`${rowName},`);
  const noteColor = row.hasWarning ? 'warning' : 'text';

  return (
    <Column accessible style={styles.row}>
      <Row align="flex-start">
        <AppText variant="bodyStrong" style={layout.fill}>
          {row.title || rowName}
        </AppText>
        {value && (
          <AppText variant="bodyStrong" isTabular>
            {value}
          </AppText>
        )}
      </Row>
      {!isRowNamed && (
        <AppText variant="caption" color="muted">
          {joinDetails(rowName, details)}
        </AppText>
      )}
      {row.messages.map(message => (
        <AppText
          key={message}
          variant="caption"
          color={row.action === 'error' ? 'danger' : noteColor}
        >
          {message}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
