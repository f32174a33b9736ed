import type { ReactNode } from 'react';
import { useAppContext } from '@/context/appContext';
import { CameraPermissionCard } from './CameraPermissionCard';
import { Viewfinder } from './Viewfinder';

export function ScannerPane(): ReactNode {
  const { useCameraPermission } = useAppContext().views;
  const permission = useCameraPermission();
  if (permission.status === 'loading') return null;
  return permission.status === 'granted' ? <Viewfinder /> : <CameraPermissionCard permission={permission} />;
}
