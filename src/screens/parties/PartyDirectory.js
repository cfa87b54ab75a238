import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon, ArchiveBoxIcon } from '../../assets/icons';
import {
  Card,
  Chip,
  Column,
  EmptyState,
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

  function renderEmptyState() {
    if (search !== '') {
      return <NoResults onClear={clearFilters} />;
    }
    return active ? (
      emptyState
    ) : (
      <EmptyState
        icon={ArchiveBoxIcon}
        title={t('parties.noneArchived')}
        message={t('parties.noneArchivedHelp')}
      />
    );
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
              placeholder={t('parties.search')}
              value={typedSearch}
              onChangeText={setTypedSearch}
            />
          </Column>
          <Chip
            title={t('parties.archived')}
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
        emptyState={renderEmptyState()}
      />
    </ScreenContainer>
  );
});
