import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BrowseResults } from '@/app/browse/BrowseResults';
import { CourseSuggestions } from '@/app/browse/search/CourseSuggestions';
import { RecentSearches } from '@/app/browse/search/RecentSearches';
import { SearchHeader } from '@/app/browse/search/SearchHeader';
import { useBrowseFilter } from '@/app/browse/useBrowseFilter';
import type { TabParamList } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { useRecentSearches } from '@/hooks/useRecentSearches';
import { toSearchQuery } from '@/lib/listingFilter';

export function BrowseScreen({ navigation, route }: BottomTabScreenProps<TabParamList, 'Browse'>) {
  const { searchText, setSearchText, filter, actions } = useBrowseFilter(route.params);
  const { recentSearches, addSearch, clearSearches } = useRecentSearches();
  const [isSearching, setIsSearching] = useState(false);
  const isHistoryVisible = isSearching && searchText === '' && recentSearches.length > 0;

  function stopSearching() {
    Keyboard.dismiss();
    setIsSearching(false);
  }

  function submitSearch(text: string) {
    stopSearching();
    actions.search(text);
    const query = toSearchQuery(text);
    if (query !== undefined) {
      addSearch(query);
    }
  }

  function replaceFilter(replacement: Parameters<typeof actions.reset>[0]) {
    stopSearching();
    actions.reset(replacement);
  }

  // Results appear while typing, so opening one ends a search as the return key does.
  const handleBlur = useEffectEvent(() => isSearching && submitSearch(searchText));
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  // Browse is the first screen, so Android Back would otherwise close the app.
  const canCancelSearch = useIsFocused() && (isSearching || searchText !== '');
  useAndroidBack(() => submitSearch(''), canCancelSearch);

  return (
    <Screen edges={[]} statusBarStyle="light">
      <SearchHeader
        text={searchText}
        isSearching={isSearching}
        onFocus={() => setIsSearching(true)}
        onChangeText={setSearchText}
        onSubmit={() => submitSearch(searchText)}
        onClear={() => actions.search('')}
        onCancel={() => submitSearch('')}
        onIsbn={(isbn) => replaceFilter({ q: isbn })}
      />
      <OfflineBanner />
      {searchText !== '' && (
        <CourseSuggestions text={searchText} onSelect={(course) => replaceFilter({ course })} />
      )}
      <View style={styles.body}>
        <View aria-hidden={isHistoryVisible} collapsable={false} style={styles.body}>
          <BrowseResults filter={filter} actions={actions} />
        </View>
        {isHistoryVisible && (
          <RecentSearches
            searches={recentSearches}
            onSelect={submitSearch}
            onClear={clearSearches}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
