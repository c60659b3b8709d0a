import { Badge, type BadgeTone } from '@/components/ui/Badge';
import type { ListingStatus } from '@/lib/api/types';
import { STATUS_LABELS } from '@/lib/listingFormat';

const STATUS_TONES: Record<ListingStatus, BadgeTone> = {
  active: 'tint',
  reserved: 'warning',
  sold: 'tint',
  removed: 'danger',
};

export function StatusBadge({ status }: { status: ListingStatus }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
