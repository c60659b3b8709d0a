import { createContext, type PropsWithChildren } from 'react';

import { COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the growth of every `Text` inside, for a bar or an overlay that cannot scroll. */
export function CompactText({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
