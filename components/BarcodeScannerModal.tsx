import { useEffect, useRef, useState } from 'react';

import { BarcodeViewfinder } from '@/components/BarcodeViewfinder';
import { PermissionSheet } from '@/components/PermissionSheet';
import { playHaptic } from '@/components/ui/haptics';
import { ScreenModal } from '@/components/ui/ScreenModal';
import { useServices } from '@/context/ServicesContext';
import { parseIsbn } from '@/lib/validation/isbn';
import type { PermissionStatus } from '@/services/device/types';

const ISBN_BARCODE_LENGTH = 13;

interface BarcodeScannerModalProps {
  isOpen: boolean;
  onClose(): void;
  /** Called once with an ISBN-13, after `onClose`. */
  onIsbn(isbn: string): void;
}

/** Requests the camera permission, and shows the scanner or why it cannot. */
export function BarcodeScannerModal({ isOpen, ...scannerProps }: BarcodeScannerModalProps) {
  return isOpen ? <OpenScanner {...scannerProps} /> : null;
}

function OpenScanner({ onClose, onIsbn }: Omit<BarcodeScannerModalProps, 'isOpen'>) {
  const { barcodeScanner } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [isRejected, setIsRejected] = useState(false);
  const lastBarcodeRef = useRef<string | null>(null);
  const isFinishedRef = useRef(false);

  useEffect(() => {
    barcodeScanner.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [barcodeScanner]);

  // The camera reports a barcode on every frame in which it is visible.
  function handleScan(barcode: string) {
    if (isFinishedRef.current || barcode === lastBarcodeRef.current) {
      return;
    }
    lastBarcodeRef.current = barcode;
    // One in 11 ten-digit shop stickers would pass the ISBN-10 checksum.
    const isbn = parseIsbn(barcode);
    if (isbn?.length !== ISBN_BARCODE_LENGTH) {
      playHaptic('error');
      setIsRejected(true);
      return;
    }
    isFinishedRef.current = true;
    playHaptic('success');
    onClose();
    onIsbn(isbn);
  }

  if (permission === null) {
    return null;
  }
  if (permission !== 'granted') {
    return (
      <PermissionSheet
        source="camera"
        message="Scanning a barcode needs the camera. Turn on camera access in Settings, or type the ISBN instead."
        onClose={onClose}
      />
    );
  }
  // Not animated: iOS cannot present anything during a dismissal animation.
  return (
    <ScreenModal label="Scan barcode" onClose={onClose}>
      <BarcodeViewfinder isRejected={isRejected} onClose={onClose}>
        <barcodeScanner.Camera onScan={handleScan} />
      </BarcodeViewfinder>
    </ScreenModal>
  );
}
