import { useFormikContext } from 'formik';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';

import { OPTIONAL_FIELD_NAMES } from '@/app/sell/OptionalFields';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { ListingFormValues } from '@/lib/listingForm';

const TITLE = 'ISBN, authors, edition and notes';

/** Opens by itself when one of its fields shows an error, and stays open after the correction. */
export function OptionalSection({ children }: PropsWithChildren) {
  const { errors, touched } = useFormikContext<ListingFormValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = OPTIONAL_FIELD_NAMES.some((name) => touched[name] && errors[name]);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <>
      <PressableScale
        aria-label={TITLE}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="bodySmall" weight="bold" color="primary" style={styles.title}>
          {TITLE}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </PressableScale>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
});
