import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useCourseSuggestions } from '@/hooks/useCourses';

const MAX_SUGGESTION_COUNT = 3;

interface CourseSuggestionsProps {
  prefix: string;
  excludedCodes: string[];
  onSelect(courseCode: string): void;
}

export function CourseSuggestions({ prefix, excludedCodes, onSelect }: CourseSuggestionsProps) {
  const courseCodes = useCourseSuggestions(prefix)
    .filter((code) => !excludedCodes.includes(code))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (courseCodes.length === 0) {
    return null;
  }

  return (
    <ChipGroup label="Suggested courses">
      {courseCodes.map((code) => (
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
