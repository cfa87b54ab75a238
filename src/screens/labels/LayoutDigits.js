import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row, Surface } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { splitLabelDigits } from '../../utils/scaleLabels';

const EAN_13_LENGTH = 13;
const TONES_BY_PART = { plu: 'blue', value: 'success' };

/** Draws how `layout` divides `barcode`, or any code with its prefix. */
export function LayoutDigits({
  layout,
  barcode = layout.prefix.padEnd(EAN_13_LENGTH, '•'),
}) {
  const { t } = useTranslation();
  const captionsByPart = {
    plu: 'PLU',
    value: t(`labels.layouts.valueTypes.${layout.valueType}`),
  };
  const parts = Object.entries(splitLabelDigits(barcode, layout)).filter(
    ([, digits]) => digits,
  );

  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {parts.map(([part, digits]) => {
        const tone = TONES_BY_PART[part] ?? 'muted';
        return (
          <Column key={part} gap="xs" flex={digits.length + 0.5}>
            <Surface color={`${tone}Tint`} style={styles.part}>
              <AppText
                variant="heading"
                color={tone}
                align="center"
                isTabular
                style={styles.digits}
              >
                {digits}
              </AppText>
            </Surface>
            <AppText variant="badge" color={tone} align="center">
              {captionsByPart[part]}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: spacing.sm, borderRadius: radii.badge },
  digits: { letterSpacing: 2 },
});
