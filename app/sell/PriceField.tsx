import { useFormikContext } from 'formik';

import { FieldHint } from '@/app/sell/FieldHint';
import { Badge } from '@/components/ui/Badge';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';
import type { ListingFormValues } from '@/lib/listingForm';
import { formatPriceGuide } from '@/lib/priceGuide';
import { parsePrice } from '@/lib/validation/price';

export function PriceField({ priceGuide }: { priceGuide?: Schemas['PriceGuide'] }) {
  const { price } = useFormikContext<ListingFormValues>().values;

  return (
    <FormTextField
      name="price"
      label="Price"
      prefix={price.includes('$') ? undefined : '$'}
      placeholder="Whole dollars"
      keyboardType="number-pad"
      returnKeyType="done"
      showsErrorWhileTyping={price !== '$'}
      trailing={
        parsePrice(price) === 0 && (
          <Badge label="Free" tone="accent" style={{ marginRight: spacing.md }} />
        )
      }
      hint={priceGuide && <FieldHint icon="pricetag" message={formatPriceGuide(priceGuide)} />}
    />
  );
}
