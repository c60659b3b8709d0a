import { StyleSheet } from 'react-native';

import { useBrowseCourse } from '@/app/listing/useBrowseCourse';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { useOpenConversation } from '@/hooks/useConversations';
import { useToggleSaved } from '@/hooks/useSavedListings';
import type { Listing } from '@/lib/api/types';

export function BuyerBar({ listing }: { listing: Listing }) {
  const browseCourse = useBrowseCourse();
  const toggleSaved = useToggleSaved();
  const { mutate: openConversation, isPending } = useOpenConversation();
  const isSold = listing.status === 'sold';
  const [course] = listing.courseCodes;

  return (
    <BottomBar style={styles.bar}>
      {(!isSold || listing.isSaved) && (
        <IconButton
          variant="outline"
          size={sizes.button}
          icon={listing.isSaved ? 'heart' : 'heart-outline'}
          label={listing.isSaved ? 'Remove from saved books' : 'Save book'}
          onPress={() => toggleSaved(listing)}
        />
      )}
      {isSold ? (
        <Button
          label={`More ${course} books`}
          onPress={() => browseCourse(course)}
          style={styles.action}
        />
      ) : (
        <Button
          icon="chatbubble-outline"
          label="Message seller"
          isLoading={isPending}
          onPress={() => openConversation(listing.id)}
          style={styles.action}
        />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  action: { flex: 1 },
});
