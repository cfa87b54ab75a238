import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrowLeft2Icon, ArrowRight2Icon } from '../../assets/icons';
import {
  AppText,
  DateRangeSheet,
  FilterChip,
  IconButton,
  Row,
  SegmentedControl,
} from '../../components';
import { layout } from '../../constants/layout';
import { spacing } from '../../constants/theme';
import { useAppStore, useDisclosure } from '../../hooks';
import { REPORT_PERIODS } from '../../models/reports/ReportFilter';
import { buildOptions } from '../../utils/options';
import { useReportFormatter } from './useReportFormatter';

/** Edits `filter`, a `ReportFilter`. */
export const ReportToolbar = observer(function ReportToolbar({ filter }) {
  const { t } = useTranslation();
  const { profile } = useAppStore();
  const { formatRange } = useReportFormatter();
  const rangeSheet = useDisclosure();
  const range = filter.getRange();
  // A line may break after the dash, but not inside a date.
  const rangeText = formatRange(range).replace(/([^–]) /g, '$1\u00a0');

  return (
    <>
      <SegmentedControl
        options={REPORT_PERIODS.map(period => ({
          value: period,
          label: t(`reports.periods.${period}`),
        }))}
        value={filter.period}
        onChange={period =>
          period === 'custom' ? rangeSheet.open() : filter.setPeriod(period)
        }
      />
      <Row justify="space-between" gap="xs" style={styles.row}>
        <View style={styles.store}>
          <FilterChip
            title={t('common.store')}
            options={[
              { value: null, label: t('common.allStores') },
              ...buildOptions(profile.stores),
            ]}
            value={filter.storeId}
            onChange={filter.setStoreId}
          />
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon={ArrowLeft2Icon}
            label={t('reports.previousPeriod')}
            size={18}
            onPress={() => filter.shiftPeriod(-1)}
          />
          <AppText
            variant="label"
            align="center"
            numberOfLines={2}
            style={layout.shrink}
          >
            {rangeText}
          </AppText>
          <IconButton
            icon={ArrowRight2Icon}
            label={t('reports.nextPeriod')}
            size={18}
            isDisabled={!filter.hasNextPeriod()}
            onPress={() => filter.shiftPeriod(1)}
          />
        </View>
      </Row>
      {rangeSheet.isOpen && (
        <DateRangeSheet
          range={range}
          onApply={filter.setCustomRange}
          onClose={rangeSheet.close}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The arrows keep their touch targets without making the row taller or narrower.
  row: { marginVertical: -2, marginRight: -spacing.md },
  store: { maxWidth: '48%' },
  stepper: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
