import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Setting2Icon } from '../../assets/icons';
import {
  AppText,
  Chip,
  ChipRow,
  GradientCard,
  ListCard,
  ListRow,
  PagedList,
} from '../../components';
import { ROUTES } from '../../constants/routes';
import { useAppStore, useFormatter, useQuery } from '../../hooks';
import { countChangingRows } from '../../models/scales/importStage';
import { joinDetails } from '../../utils/text';
import { ImportRow } from './ImportRow';

// What needs attention comes first.
const FILTERS = ['error', 'warning', 'hold', 'create', 'update', 'skip'];

/** A file's rows with their outcomes: the preview before confirmation, and the result after it. */
export const ImportRowList = observer(function ImportRowList({ job }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { imports } = useAppStore();
  const [chosenFilter, setChosenFilter] = useState(null);
  const filters = FILTERS.filter(name => job.rowCounts[name] > 0);
  const filter = filters.includes(chosenFilter) ? chosenFilter : filters[0];
  const result = useQuery(
    imports.rows,
    {
      importId: job.id,
      ...(filter === 'warning' ? { hasWarning: true } : { action: filter }),
    },
    { keepsPreviousResult: true },
  );

  const isApplied = job.status === 'applied';
  const count = countChangingRows(job);
  const unusedHeaders = job.columns
    .filter(({ sample, isRead }) => sample && !isRead)
    .map(({ header }) => header);

  const header = (
    <>
      <GradientCard>
        <AppText variant="label" color="onFill">
          {isApplied ? t('imports.stages.applied') : t('imports.readyTitle')}
        </AppText>
        <AppText variant="display" color="onFill">
          {t(`imports.recordCounts.${job.kind}`, { count })}
        </AppText>
        <AppText variant="caption" color="onFill">
          {t('imports.errorCount', { count: job.rowCounts.error })}
        </AppText>
      </GradientCard>
      {!isApplied && (
        <ListCard>
          <ListRow
            icon={Setting2Icon}
            tone="indigo"
            title={t('imports.mapping')}
            subtitle={
              unusedHeaders.length > 0
                ? t('imports.unusedColumns', {
                    headers: unusedHeaders.join(', '),
                  })
                : t('imports.allColumnsUsed')
            }
            hasChevron
            onPress={() =>
              navigation.navigate(ROUTES.IMPORT_MAPPING, { importId: job.id })
            }
          />
        </ListCard>
      )}
      <ChipRow>
        {filters.map(name => (
          <Chip
            key={name}
            title={joinDetails(
              t(`imports.filters.${name}`),
              formatNumber(job.rowCounts[name]),
            )}
            isSelected={name === filter}
            onPress={() => setChosenFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <PagedList
      result={result}
      header={header}
      getKey={row => String(row.rowNumber)}
      renderRow={row => <ImportRow row={row} />}
    />
  );
});
