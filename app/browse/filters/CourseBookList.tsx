import { View } from 'react-native';

import { ChipRow } from '@/app/browse/filters/ChipRow';
import { Badge } from '@/components/ui/Badge';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Notice } from '@/components/ui/Notice';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useCourseBooks } from '@/hooks/useCourses';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { CourseBook } from '@/lib/api/types';
import { formatCount, formatEdition, formatPrice } from '@/lib/listingFormat';

interface CourseBookListProps {
  course: string;
  selectedIsbn?: string;
  onSelect(book?: CourseBook): void;
}

/** Has no skeleton, because a course may have no book list. */
export function CourseBookList({ course, selectedIsbn, onSelect }: CourseBookListProps) {
  const styles = useStyles();
  const { data, isLoadingError, refetch } = useCourseBooks(course);

  if (isLoadingError) {
    return (
      <Notice
        tone="warning"
        message={`Couldn’t load the ${course} book list.`}
        action={{ label: 'Retry', onPress: () => void refetch() }}
        style={styles.notice}
      />
    );
  }
  if (data === undefined || data.items.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading" style={styles.heading}>
        {course} book list
      </Text>
      <ChipRow label={`${course} book list`}>
        {data.items.map((book) => (
          <BookTile
            key={book.isbn}
            book={book}
            isSelected={book.isbn === selectedIsbn}
            onPress={() => onSelect(book.isbn === selectedIsbn ? undefined : book)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

interface BookTileProps {
  book: CourseBook;
  isSelected: boolean;
  onPress(): void;
}

function BookTile({ book, isSelected, onPress }: BookTileProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { title, authors, isRequired } = book;
  const edition = book.edition && formatEdition(book.edition);
  const requirement = isRequired === undefined ? undefined : isRequired ? 'Required' : 'Optional';
  const availability = formatAvailability(book);
  const byline = [edition, authors].filter(Boolean).join(' · ');

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[title, edition, requirement, availability].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, isTextLarge && styles.wideTile, isSelected && styles.selectedTile]}
    >
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="bold" numberOfLines={isTextLarge ? 3 : 2}>
          {title}
        </Text>
        {byline !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {byline}
          </Text>
        )}
      </View>
      <View style={styles.footer}>
        <Text variant="label" color={book.copyCount === 0 ? 'textMuted' : 'onTint'}>
          {availability}
        </Text>
        {requirement && <Badge label={requirement} tone={isRequired ? 'accent' : 'tint'} />}
      </View>
    </PressableScale>
  );
}

function formatAvailability({ copyCount, lowestPriceDollars }: CourseBook): string {
  if (lowestPriceDollars === undefined) {
    return 'No copies yet';
  }
  const copies = formatCount(copyCount, 'copy', 'copies');
  const price = formatPrice(lowestPriceDollars);
  return copyCount === 1 ? `${copies} · ${price}` : `${copies} from ${price}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { marginVertical: spacing.sm },
  section: { gap: 10, marginHorizontal: -spacing.screen, paddingVertical: spacing.sm },
  heading: { paddingHorizontal: spacing.screen },
  tile: {
    width: 240,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  wideTile: { width: 290 },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.surface },
  texts: { flexGrow: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
