import { Notice } from '@/components/ui/Notice';
import type { Schemas } from '@/lib/api/types';

export function BookListNotices({ matches }: { matches: Schemas['BookListMatch'][] }) {
  return matches.map(({ courseCode, isOnList }) =>
    isOnList ? (
      <Notice
        key={courseCode}
        icon="checkmark-circle"
        title={`On the ${courseCode} book list`}
        message="This ISBN matches the one the course uses."
      />
    ) : (
      <Notice
        key={courseCode}
        tone="warning"
        title="Check the edition"
        message={`This ISBN isn’t on the ${courseCode} book list.`}
      />
    ),
  );
}
