import { useEffect, useImperativeHandle, useState, useCallback } from 'react';
import type {
  CameraAccess,
  Shutter,
  ViewfinderProps,
} from '../../types/camera';

export function createFakeCamera(takePhoto: Shutter['takePhoto']) {
  const camera = {
    status: 'granted' as CameraAccess['status'],
    /** The status once the system has asked the shopper. */
    answer: 'granted' as CameraAccess['status'],
    viewfinder: null as ViewfinderProps | null,
    takePhoto: jest.fn(takePhoto),
    openSettings: jest.fn(),

    useAccess(): CameraAccess {
      const [status, setStatus] = useState(camera.status);
      const request = useCallback(async () => {
        setStatus(camera.answer);
        return camera.answer === 'granted';
      }, []);
      return { status, request };
    },

    Viewfinder(props: ViewfinderProps) {
      const { ref, onReady } = props;
      camera.viewfinder = props;
      useImperativeHandle(ref, () => camera);
      useEffect(() => onReady({ hasTorch: true }), [onReady]);
      return null;
    },
  };
  return camera;
}
