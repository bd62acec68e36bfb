import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchField } from './SearchField';

/**
 * Holds the typed text, so that a keystroke renders only this field. Other props go to `SearchField`.
 * @param {object} props
 * @param {string} props.search
 * @param {(search: string) => void} props.onSearch Debounced; receives the trimmed text.
 * @param {import('react').Ref<{flushSearch: () => void}>} [props.ref] Calls `onSearch` at once.
 */
export function DebouncedSearchField({ search, onSearch, ref, ...fieldProps }) {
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
  useImperativeHandle(ref, () => ({ flushSearch: () => onSearch(text.trim()) }));

  return <SearchField value={text} onChangeText={setText} {...fieldProps} />;
}
