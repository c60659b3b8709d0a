import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Modal, type ModalProps } from 'react-native';

interface ScreenModalProps extends Pick<ModalProps, 'transparent' | 'animationType' | 'children'> {
  /** Read by screen readers. */
  label: string;
  /** Called on Android Back, and when the screen loses focus. */
  onClose(): void;
}

/**
 * Open while mounted. A native modal lies above the whole navigator, so without `onClose` it would
 * cover the screen that a notification or a link opens.
 */
export function ScreenModal({ label, onClose, ...modalProps }: ScreenModalProps) {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      {...modalProps}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onClose()}
    />
  );
}
