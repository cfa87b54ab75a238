import { useTranslation } from 'react-i18next';

import { AppText, Row } from '../../../components';
import { layout } from '../../../constants/layout';

/** The heading of a form's lines, which says whether their costs include tax. */
export function LinesHeader({ lineCount, pricesExcludeTax }) {
  const { t } = useTranslation();

  return (
    <Row justify="space-between">
      <AppText role="heading" variant="bodyStrong">
        {t('purchasing.lineCount', { count: lineCount })}
      </AppText>
      <AppText
        variant="caption"
        color="muted"
        align="right"
        style={layout.shrink}
      >
        {pricesExcludeTax
          ? t('purchasing.costsExcludeTax')
          : t('purchasing.costsIncludeTax')}
      </AppText>
    </Row>
  );
}
