import { useState, type ReactElement } from 'react';

import { SearchHeader } from '@/components/search/search-header';
import { SearchHome } from '@/components/search/search-home';
import { SearchResults } from '@/components/search/search-results';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const SEARCH_MIN_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 400;

export default function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const searchText = useDebouncedValue(trimmedText, SEARCH_DEBOUNCE_MS);
  const isSearching =
    trimmedText.length >= SEARCH_MIN_LENGTH && searchText.length >= SEARCH_MIN_LENGTH;

  return (
    <ScreenLayout header={<SearchHeader text={text} onChangeText={setText} />}>
      {isSearching ? <SearchResults key={searchText} text={searchText} /> : <SearchHome />}
    </ScreenLayout>
  );
}
