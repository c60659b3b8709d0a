import { ListingHeader } from '@/app/listing/ListingHeader';
import { ListingPanel } from '@/app/listing/ListingPanel';
import { usePhotoSize } from '@/app/listing/photoLayout';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii } from '@/constants/theme';

export function ListingSkeleton() {
  const { height } = usePhotoSize();
  return (
    <Screen edges={['bottom']}>
      <ListingHeader />
      <SkeletonGroup label="Loading listing">
        <Skeleton height={height} radius={0} />
        <ListingPanel>
          <Skeleton width={88} height={32} />
          <Skeleton width="70%" height={22} />
          <Skeleton width="50%" height={14} />
          <Skeleton height={66} radius={radii.card} />
          <Skeleton width="85%" height={18} />
          <Skeleton height={56} radius={radii.card} />
        </ListingPanel>
      </SkeletonGroup>
    </Screen>
  );
}
