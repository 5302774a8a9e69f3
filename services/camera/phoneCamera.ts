import { Linking } from 'react-native';
import {
  useCameraPermission,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Camera, CameraAccess } from '../../types/camera';
import { Viewfinder } from './Viewfinder';

const ACCESS: Record<PermissionStatus, CameraAccess['status']> = {
  'not-determined': 'askable',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function useAccess(): CameraAccess {
  const { status, requestPermission } = useCameraPermission();
  return { status: ACCESS[status], request: requestPermission };
}

export const phoneCamera: Camera = {
  useAccess,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
