import { useState } from 'react';

import type { BarcodeCameraProps, BarcodeScanner } from '@/services/device/types';

import { isPermissionDenied } from './isPermissionDenied';

function BarcodeCamera({ onScan }: BarcodeCameraProps) {
  const [barcode, setBarcode] = useState('');
  return (
    <form
      className="dev-camera"
      onSubmit={(event) => {
        event.preventDefault();
        onScan(barcode);
      }}
    >
      <input
        aria-label="Barcode"
        placeholder="Barcode"
        value={barcode}
        onChange={(event) => setBarcode(event.target.value)}
      />
      <button type="submit">Scan</button>
    </form>
  );
}

export const barcodeScanner: BarcodeScanner = {
  requestPermission: async () => (isPermissionDenied('camera') ? 'denied' : 'granted'),
  Camera: BarcodeCamera,
};
