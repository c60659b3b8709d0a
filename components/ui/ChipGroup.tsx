import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface ChipGroupProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps) {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
