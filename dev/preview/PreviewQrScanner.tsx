import { invariant } from 'es-toolkit';
import { useState, type CSSProperties, type ReactNode } from 'react';
import type { CameraPermission, QrScannerProps } from '@/device/deviceViews';
import { previewOptions } from './previewOptions';

export function usePreviewCameraPermission(): CameraPermission {
  const [status, setStatus] = useState(previewOptions.camera);
  invariant(status !== 'faulty', 'Rendering fails because camera=faulty');
  const grantPermission = (): void => setStatus('granted');
  return { status, requestPermission: grantPermission, openSettings: grantPermission };
}

/** Text that is pasted into the field counts as a scanned QR code. The hub page has a button that copies it. */
export function PreviewQrScanner({ onScan }: QrScannerProps): ReactNode {
  return (
    <div style={CAMERA_STYLE}>
      <input
        data-stand-in
        aria-label="模擬相機"
        placeholder="貼上 QR Code 內容"
        value=""
        onChange={({ target }) => onScan(target.value)}
        style={INPUT_STYLE}
      />
    </div>
  );
}

const CAMERA_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  background: 'radial-gradient(circle at 50% 45%, #454C5C, #171A21 85%)',
};

const INPUT_STYLE: CSSProperties = {
  width: 150,
  height: 44,
  marginBottom: '8%',
  border: 0,
  borderRadius: 8,
  textAlign: 'center',
};
