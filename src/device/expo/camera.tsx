import { CameraView, useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPermission, QrScannerProps } from '../deviceViews';
import { addForegroundListener } from './appState';

function getPermissionStatus(permission: PermissionResponse | null): CameraPermission['status'] {
  if (!permission) return 'loading';
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'requestable' : 'blocked';
}

export function useExpoCameraPermission(): CameraPermission {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // useCameraPermissions() does not detect a change made in the system settings.
  useEffect(
    () =>
      addForegroundListener((isForeground) => {
        if (isForeground) void refreshPermission();
      }),
    [refreshPermission],
  );

  return {
    status: getPermissionStatus(permission),
    requestPermission: () => void requestPermission(),
    openSettings: () => void openSettings(),
  };
}

export function ExpoQrScanner({ onScan }: QrScannerProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is a display value and `raw` is the exact content.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}
