import { StyleSheet } from 'react-native';

import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { AppText } from '../base/AppText';
import { Row } from '../base/Stack';

const VARIANTS = {
  regular: { label: 'body', value: 'bodyStrong', color: 'text' },
  total: { label: 'title', value: 'title', color: 'text' },
  note: { label: 'caption', value: 'caption', color: 'muted' },
};

/** A label with its figure, read as one phrase by screen readers. */
export function ValueRow({ label, value, valueColor, variant = 'regular' }) {
  const text = VARIANTS[variant];
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={variant === 'note' ? styles.note : styles.row}
    >
      <AppText variant={text.label} color={text.color} style={layout.fill}>
        {label}
      </AppText>
      <AppText
        variant={text.value}
        color={valueColor ?? text.color}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  note: { paddingVertical: 2 },
  value: { maxWidth: '65%' },
});
