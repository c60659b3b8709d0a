import { useWindowDimensions } from 'react-native';

import { radii } from '@/constants/theme';

const MAX_SCREEN_FRACTION = 0.47;

/** How far the rounded content panel covers the bottom of the photo. */
export const PANEL_OVERLAP = radii.sheet;

export function usePhotoSize() {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(height * MAX_SCREEN_FRACTION) };
}
