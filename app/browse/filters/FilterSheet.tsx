import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import type { Refinements } from '@/app/browse/useBrowseFilter';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import type { Condition, ListingSort } from '@/lib/api/types';
import { CONDITION_LABELS, CONDITIONS } from '@/lib/listingFormat';
import { parsePrice, PRICE_ERROR } from '@/lib/validation/price';

export const SORT_LABELS: Record<ListingSort, string> = {
  newest: 'Newest',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
};

const SORT_OPTIONS = Object.entries(SORT_LABELS).map(([value, label]) => ({ value, label }));

interface FilterFormProps {
  refinements: Refinements;
  onApply(refinements: Refinements): void;
}

interface FilterSheetProps extends FilterFormProps {
  isOpen: boolean;
  onClose(): void;
}

export function FilterSheet({ isOpen, onClose, refinements, onApply }: FilterSheetProps) {
  function applyAndClose(applied: Refinements) {
    onClose();
    onApply(applied);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Sort and filter">
      <FilterForm refinements={refinements} onApply={applyAndClose} />
    </Sheet>
  );
}

function FilterForm({ refinements, onApply }: FilterFormProps) {
  const form = useFormik({
    initialValues: {
      sort: refinements.sort ?? 'newest',
      conditions: refinements.condition ?? [],
      maxPrice: refinements.maxPrice?.toString() ?? '',
    },
    validate: ({ maxPrice }) =>
      maxPrice.trim() !== '' && parsePrice(maxPrice) === null ? { maxPrice: PRICE_ERROR } : {},
    onSubmit: ({ sort, conditions, maxPrice }) =>
      onApply({
        sort: sort === 'newest' ? undefined : sort,
        condition: conditions.length === 0 ? undefined : conditions,
        maxPrice: parsePrice(maxPrice) ?? undefined,
      }),
  });
  const { sort, conditions, maxPrice } = form.values;

  function toggleCondition(toggled: Condition) {
    const selected = CONDITIONS.filter(
      (condition) => conditions.includes(condition) !== (condition === toggled),
    );
    void form.setFieldValue('conditions', selected);
  }

  return (
    <>
      <Field label="Sort by">
        <SegmentedControl
          label="Sort by"
          options={SORT_OPTIONS}
          value={sort}
          onChange={form.handleChange('sort')}
        />
      </Field>
      <Field label="Condition" style={styles.conditions}>
        <ChipGroup label="Condition">
          {CONDITIONS.map((condition) => (
            <Chip
              key={condition}
              role="checkbox"
              label={CONDITION_LABELS[condition]}
              isSelected={conditions.includes(condition)}
              onPress={() => toggleCondition(condition)}
            />
          ))}
        </ChipGroup>
      </Field>
      <TextField
        label="Maximum price"
        prefix="$"
        placeholder="Any"
        inputMode="numeric"
        returnKeyType="done"
        value={maxPrice}
        error={form.errors.maxPrice}
        onChangeText={form.handleChange('maxPrice')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <View style={styles.actions}>
        <Button label="Reset" variant="outline" onPress={() => onApply({})} style={styles.reset} />
        <Button label="Show books" onPress={form.handleSubmit} style={styles.apply} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Lets all five chips share one line at 390 points.
  conditions: { marginRight: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  reset: { flexGrow: 1 },
  apply: { flexGrow: 3 },
});
