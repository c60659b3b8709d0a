import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListingGrid } from '@/app/browse/grid/ListingGrid';
import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useToast } from '@/components/ui/useToast';
import { spacing } from '@/constants/theme';
import { useSavedListings, useToggleSaved } from '@/hooks/useSavedListings';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Listing } from '@/lib/api/types';

export function SavedBooksScreen({ navigation }: ScreenProps<'SavedBooks'>) {
  const query = useSavedListings();
  const insets = useSafeAreaInsets();
  const toggleSaved = useToggleSaved();
  const { showToast } = useToast();

  function offerUndo({ id }: Listing) {
    showToast('Removed from saved books', {
      tone: 'info',
      action: { label: 'Undo', onPress: () => toggleSaved({ id, isSaved: false }) },
    });
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Saved books" onBack={navigation.goBack} />
      <OfflineBanner />
      <ListingGrid
        query={query}
        queryKey={queryKeys.savedListings}
        listings={flattenPages(query.data).filter((listing) => listing.isSaved)}
        bottomInset={insets.bottom}
        header={<View style={styles.topMargin} />}
        onUnsave={offerUndo}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No saved books yet"
            message="Tap the heart on a book to keep it here and hear when its price drops."
            action={{
              label: 'Browse books',
              onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topMargin: { height: spacing.md } });
