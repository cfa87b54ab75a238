import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TickCircleIcon } from '../../assets/icons';
import { createSearchMatcher, normalizeSearchText } from '../../utils/text';
import { Divider } from '../base/Divider';
import { Icon } from '../base/Icon';
import { DividedList } from '../content/Card';
import { ListRow } from '../content/ListRow';
import { SearchField } from '../controls/SearchField';
import { NoResults } from '../feedback/NoResults';
import { BottomSheet } from './BottomSheet';

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

/** Chooses one of `options`, each `{ value, label, description? }`. A long list gets a search. */
export function OptionSheet({
  title,
  options,
  value,
  footer,
  onSelect,
  onClose,
}) {
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;

  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        titleColor={isSelected ? 'blue' : 'text'}
        subtitle={option.description}
        trailing={
          isSelected && (
            <Icon icon={TickCircleIcon} color="primary" variant="Bold" />
          )
        }
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <BottomSheet
      title={title}
      footer={footer}
      isTall={isSearchable}
      onClose={onClose}
    >
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <View role="radiogroup">
          <DividedList>
            {options.map(option => (
              <View key={String(option.value)}>{renderOption(option)}</View>
            ))}
          </DividedList>
        </View>
      )}
    </BottomSheet>
  );
}

/** A search field over a list of `options`, for a sheet with `isTall`. */
export function SearchableOptions({ options, renderOption }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchesSearch = createSearchMatcher(search);
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearch(normalizeSearchText(`${label} ${description}`)),
  );

  return (
    <>
      <SearchField
        placeholder={t('common.search')}
        value={search}
        onChangeText={setSearch}
      />
      <FlashList
        key={search}
        data={matches}
        renderItem={({ item }) => renderOption(item)}
        keyExtractor={option => String(option.value)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoResults onClear={() => setSearch('')} />}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
