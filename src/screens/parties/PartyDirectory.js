import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon } from '../../assets/icons';
import {
  Card,
  Chip,
  Column,
  IconButton,
  ListSkeleton,
  NoResults,
  PagedList,
  Row,
  ScreenContainer,
  SearchField,
} from '../../components';
import { useDebouncedValue, useQuery } from '../../hooks';
import { combineResults } from '../../utils/combineResults';

/** The searchable list of customers or of suppliers, with the archived ones under their own chip. */
export const PartyDirectory = observer(function PartyDirectory({
  title,
  query,
  summaryQuery,
  renderSummary,
  renderRow,
  emptyState,
  createTitle,
  onCreate,
}) {
  const { t } = useTranslation();
  const [typedSearch, setTypedSearch] = useState('');
  const [active, setActive] = useState(true);
  const search = useDebouncedValue(typedSearch.trim());
  const result = useQuery(
    query,
    { search, active },
    { keepsPreviousResult: true },
  );
  const summary = useQuery(summaryQuery);
  const isFiltered = search !== '' || !active;

  function clearFilters() {
    setTypedSearch('');
    setActive(true);
  }

  return (
    <ScreenContainer
      title={title}
      actions={
        <IconButton
          icon={AddIcon}
          label={createTitle}
          size={28}
          requiresConnection
          onPress={onCreate}
        />
      }
      toolbar={
        <Row gap="sm">
          <Column flex={1}>
            <SearchField
              placeholder={t('treasury.searchParties')}
              value={typedSearch}
              onChangeText={setTypedSearch}
            />
          </Column>
          <Chip
            title={t('treasury.archivedParties')}
            isSelected={!active}
            onPress={() => setActive(!active)}
          />
        </Row>
      }
    >
      <PagedList
        result={combineResults(result, summary)}
        header={
          !isFiltered &&
          result.data?.results.length > 0 &&
          summary.data && <Card>{renderSummary(summary.data)}</Card>
        }
        skeleton={<ListSkeleton headerHeight={82} />}
        renderRow={renderRow}
        emptyState={
          isFiltered ? <NoResults onClear={clearFilters} /> : emptyState
        }
      />
    </ScreenContainer>
  );
});
