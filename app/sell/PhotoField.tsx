import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';

import { AddPhotoTile } from '@/app/sell/AddPhotoTile';
import { PhotoTile, TILE_SIZE } from '@/app/sell/PhotoTile';
import { ScanTile } from '@/app/sell/ScanTile';
import { useFieldError } from '@/app/sell/useFieldError';
import type { FormPhotos } from '@/app/sell/useFormPhotos';
import { Field } from '@/components/ui/Field';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/constants/theme';
import { getPhotoId, type ListingFormValues } from '@/lib/listingForm';

interface PhotoFieldProps {
  formPhotos: FormPhotos;
  isDraft: boolean;
  onIsbn(isbn: string): void;
}

export function PhotoField({ formPhotos, isDraft, onIsbn }: PhotoFieldProps) {
  const { photos } = useFormikContext<ListingFormValues>().values;
  const { importCount, freeSlotCount, addPhotos, removePhoto, setCover } = formPhotos;
  const error = useFieldError('photos');
  const hasSharedRow = photos.length + importCount <= 1;

  return (
    <>
      <Field error={error} hint={photos.length > 1 && 'Tap a photo to make it the cover.'}>
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={getPhotoId(photo)}
              photo={photo}
              index={index}
              onSetCover={() => setCover(photo)}
              onRemove={() => removePhoto(photo)}
            />
          ))}
          {Array.from({ length: importCount }, (_, index) => (
            <SkeletonGroup key={index} label="Adding photo" style={TILE_SIZE}>
              <Skeleton radius={radii.input} style={styles.placeholder} />
            </SkeletonGroup>
          ))}
          {freeSlotCount > 0 && (
            <AddPhotoTile
              maxCount={freeSlotCount}
              hasError={error !== undefined}
              isDraft={isDraft}
              onPick={addPhotos}
            />
          )}
          {hasSharedRow && <ScanTile onIsbn={onIsbn} />}
        </View>
      </Field>
      {!hasSharedRow && <ScanTile isFullWidth onIsbn={onIsbn} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Four tiles and three gaps fill a row at every screen width.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: '2.6%', rowGap: spacing.sm },
  placeholder: { flex: 1 },
});
