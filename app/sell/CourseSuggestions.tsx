import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useCourseSuggestions } from '@/hooks/useCourses';
import { useSavedCourses } from '@/hooks/useSavedCourses';

const MAX_SUGGESTION_COUNT = 3;

interface SuggestionProps {
  onSelect(courseCode: string): void;
}

interface MatchingCourseSuggestionsProps extends SuggestionProps {
  prefix: string;
  excludedCodes: string[];
}

export function MatchingCourseSuggestions({
  prefix,
  excludedCodes,
  onSelect,
}: MatchingCourseSuggestionsProps) {
  const courseCodes = useCourseSuggestions(prefix).filter((code) => !excludedCodes.includes(code));
  return <SuggestionChips courseCodes={courseCodes} onSelect={onSelect} />;
}

/** Sellers mostly list the books of their own courses, which then need no typing. */
export function SavedCourseSuggestions({ onSelect }: SuggestionProps) {
  return <SuggestionChips courseCodes={useSavedCourses().savedCourses} onSelect={onSelect} />;
}

function SuggestionChips({ courseCodes, onSelect }: SuggestionProps & { courseCodes: string[] }) {
  if (courseCodes.length === 0) {
    return null;
  }

  return (
    <ChipGroup label="Suggested courses">
      {courseCodes.slice(0, MAX_SUGGESTION_COUNT).map((code) => (
        <Chip
          key={code}
          icon="add"
          label={code}
          aria-label={`Add ${code}`}
          onPress={() => onSelect(code)}
        />
      ))}
    </ChipGroup>
  );
}
