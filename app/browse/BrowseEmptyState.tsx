import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EmptyCourseState } from '@/app/browse/EmptyCourseState';
import {
  type BrowseActions,
  type BrowseFilter,
  countActiveFilters,
} from '@/app/browse/useBrowseFilter';
import { EmptyState } from '@/components/ui/EmptyState';

interface BrowseEmptyStateProps {
  filter: BrowseFilter;
  actions: BrowseActions;
}

/** Offers to undo the narrowest filter that is on. */
export function BrowseEmptyState({ filter, actions }: BrowseEmptyStateProps) {
  const navigation = useNavigation();
  const { q, course, book, refinements } = filter;

  if (countActiveFilters(refinements) > 0) {
    return (
      <EmptyState
        icon="options-outline"
        title="No books match your filters"
        message="Try a higher price or more conditions."
        action={{
          label: 'Clear filters',
          onPress: () => actions.refine({ sort: refinements.sort }),
        }}
      />
    );
  }
  if (q !== undefined) {
    const content =
      course === undefined
        ? {
            message: `Nothing matches “${q}”. Try the author, the ISBN or the course code.`,
            action: { label: 'Show all books', onPress: () => actions.search('') },
          }
        : {
            message: `Nothing in ${course} matches “${q}”.`,
            action: { label: 'Search all courses', onPress: () => actions.selectCourse() },
          };
    return (
      <EmptyState
        icon="search-outline"
        title="No books found"
        {...content}
        style={styles.aboveKeyboard}
      />
    );
  }
  if (course !== undefined) {
    return (
      <EmptyCourseState
        course={course}
        title={book ? 'No copies of this book yet' : 'No books for this course yet'}
        exitAction={
          book
            ? { label: `Show all ${course} books`, onPress: () => actions.selectBook() }
            : { label: 'Show all books', onPress: () => actions.selectCourse() }
        }
      />
    );
  }
  return (
    <EmptyState
      icon="library-outline"
      title="No books yet"
      message="Be the first on campus to list one. It takes under a minute."
      action={{
        label: 'Sell a book',
        icon: 'add-circle-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Sell' }),
      }}
    />
  );
}

const styles = StyleSheet.create({ aboveKeyboard: { justifyContent: 'flex-start' } });
