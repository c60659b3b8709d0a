import { useWindowDimensions } from 'react-native';

import { radii } from '@/constants/theme';

const SCREEN_HEIGHT_FRACTION = 0.46;

/** How far the rounded content panel covers the bottom of the photo. */
export const PANEL_OVERLAP = radii.sheet;

export function usePhotoSize() {
  const { width, height } = useWindowDimensions();
  return { width, height: Math.round(height * SCREEN_HEIGHT_FRACTION) };
}
