import { useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchField } from '../ui/SearchField';

/** Holds the typed text, so that a keystroke renders only this field. `onSearch` is debounced. */
export function OrderSearchField({ search, onSearch, ...fieldProps }) {
  const [text, setText] = useState(search);
  const [previousSearch, setPreviousSearch] = useState(search);
  const debouncedText = useDebouncedValue(text.trim());

  if (search !== previousSearch) {
    setPreviousSearch(search);
    const isExternalChange = search !== debouncedText;
    if (isExternalChange) setText(search);
  }

  const submitSearch = useEffectEvent((searchText) => {
    if (searchText !== search) onSearch(searchText);
  });
  useEffect(() => submitSearch(debouncedText), [debouncedText]);

  return (
    <SearchField
      accessibilityLabel="Client, phone, plate or number"
      placeholder="Client, plate or number"
      value={text}
      onChangeText={setText}
      {...fieldProps}
    />
  );
}
