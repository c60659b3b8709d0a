import type { ComponentProps } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/ui/Notice';

/** For a form's footer. Above an open keyboard it would cover the field being corrected. */
export function SubmitError(props: Omit<ComponentProps<typeof Notice>, 'tone'>) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return isKeyboardVisible ? null : <Notice {...props} tone="error" />;
}
