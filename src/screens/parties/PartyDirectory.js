import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddIcon } from '../../assets/icons';
import {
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

/** The searchable list of customers or of suppliers, with the archived ones under their own chip. */
export const PartyDirectory = observer(function PartyDirectory({
  title,
  query,
  summary,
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
        result={result}
        header={!isFiltered && result.data?.results.length > 0 && summary}
        skeleton={<ListSkeleton headerHeight={82} />}
        renderRow={renderRow}
        emptyState={
          isFiltered ? <NoResults onClear={clearFilters} /> : emptyState
        }
      />
    </ScreenContainer>
  );
});
