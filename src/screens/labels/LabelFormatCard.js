import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Column,
  CountStepper,
  Row,
  SegmentedControl,
} from '../../components';
import { LABEL_FORMATS } from '../../constants/print';
import { useFormatter } from '../../hooks';
import { getCellCount } from '../../utils/labelPages';

export function LabelFormatCard({
  formatId,
  startPosition,
  onChangeFormat,
  onChangeStartPosition,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const format = LABEL_FORMATS[formatId];
  const cellCount = getCellCount(format);

  return (
    <Card gap="md">
      <Column gap="sm">
        <SegmentedControl
          options={Object.keys(LABEL_FORMATS).map(value => ({
            value,
            label: t(`labels.formats.${value}`),
          }))}
          value={formatId}
          onChange={onChangeFormat}
        />
        <AppText variant="caption" color="muted" align="center">
          {t('labels.formatSummary', {
            count: cellCount,
            width: formatNumber(format.label.width),
            height: formatNumber(format.label.height),
          })}
        </AppText>
      </Column>
      {cellCount > 1 && (
        <Row>
          <Column flex={1}>
            <AppText variant="bodyStrong">{t('labels.startPosition')}</AppText>
            <AppText variant="caption" color="muted">
              {t('labels.startPositionHelp')}
            </AppText>
          </Column>
          <CountStepper
            label={t('labels.startPosition')}
            decrementLabel={t('labels.startEarlier')}
            incrementLabel={t('labels.startLater')}
            value={startPosition}
            max={cellCount}
            onChange={onChangeStartPosition}
          />
        </Row>
      )}
    </Card>
  );
}
