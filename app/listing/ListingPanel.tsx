import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { PANEL_OVERLAP } from '@/app/listing/photoLayout';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { radii, spacing } from '@/constants/theme';

export function ListingPanel({ children }: PropsWithChildren) {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: 14,
    marginTop: -PANEL_OVERLAP,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
