import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import { matchesSearch } from '../../utils/search';
import { DebouncedSearchField } from './DebouncedSearchField';
import { Divider } from './Divider';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

/**
 * A single choice from a long list. The selected option comes first.
 * @param {object} props
 * @param {{value: string, label: string, subtitle?: string, detail?: string}[]} props.options
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 * @param {string} props.searchPlaceholder
 * @param {string} props.noResultsMessage
 */
export function SearchableOptionSheet({ visible, onClose, title, onChange, ...listProps }) {
  function selectValue(value) {
    onClose();
    onChange(value);
  }

  return (
    <Sheet fullHeight scroll={false} visible={visible} onClose={onClose} title={title}>
      <SearchableOptionList onSelect={selectValue} {...listProps} />
    </Sheet>
  );
}

function SearchableOptionList({ options, value, onSelect, searchPlaceholder, noResultsMessage }) {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) => matchesSearch(searchText, Object.values(option)));
  const orderedMatches = [
    ...matches.filter((option) => option.value === value),
    ...matches.filter((option) => option.value !== value),
  ];

  return (
    <>
      <DebouncedSearchField
        placeholder={searchPlaceholder}
        search={searchText}
        onSearch={setSearchText}
      />
      <BottomSheetFlatList
        data={orderedMatches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Typography color="mutedText" align="center">
            {noResultsMessage}
          </Typography>
        }
        renderItem={({ item }) => (
          <OptionRow
            title={item.label}
            subtitle={item.subtitle}
            value={item.detail}
            selected={item.value === value}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </>
  );
}
