import { noop } from 'es-toolkit/function';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '../../types/camera';
import type { Extent } from '../../types/geometry';
import { WHOLE_VIEW } from './guideRegion';
import { takePhoto } from './takePhoto';

export function Viewfinder({
  ref,
  active,
  torch,
  guide,
  onReady,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const view = useRef<Extent>({ width: 1, height: 1 });
  const [running, setRunning] = useState(false);
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () => takePhoto(output, guide ?? WHOLE_VIEW, view.current),
    }),
    [output, guide],
  );

  // Not the `torchMode` prop: it also acts on a stopped camera, and reports a
  // torch that refuses as a failure of the whole camera.
  useEffect(() => {
    if (running) {
      camera.current?.controller
        ?.setTorchMode(torch ? 'on' : 'off')
        .catch(noop);
    }
  }, [running, torch]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={active}
      resizeMode="cover"
      // The photo must lie as the preview does, or the guide would miss.
      orientationSource="interface"
      // Android's faster surface cannot be clipped or layered.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onLayout={event => {
        view.current = event.nativeEvent.layout;
      }}
      onStarted={() => {
        setRunning(true);
        onReady({
          hasTorch: camera.current?.controller?.device.hasTorch ?? false,
        });
      }}
      onStopped={() => setRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
