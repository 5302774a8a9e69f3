import { act, render, renderHook } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { Camera, useCameraPermission } from 'react-native-vision-camera';
import { phoneCamera } from './phoneCamera';
import { takePhoto } from './takePhoto';

jest.mock('./takePhoto', () => ({ takePhoto: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useCameraPermission: jest.fn(),
  usePhotoOutput: () => 'photo output',
}));

function showViewfinder({ torch = false, guide = null } = {}) {
  const controller = {
    device: { hasTorch: true },
    setTorchMode: jest.fn(async () => {}),
  };
  Camera.mockImplementation(function FakeCamera({ ref }) {
    useImperativeHandle(ref, () => ({ controller }));
    return null;
  });
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(
    <phoneCamera.Viewfinder active torch={torch} guide={guide} {...props} />,
  );
  const emit = (name, event) =>
    act(async () => Camera.mock.lastCall[0][name](event));
  return { ...props, controller, emit };
}

test.each([
  ['not-determined', 'askable'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('a permission that is %s is %s', (status, access) => {
  useCameraPermission.mockReturnValue({ status });
  expect(renderHook(phoneCamera.useAccess).result.current.status).toBe(access);
});

test('the torch is lit each time the camera starts, and not before', async () => {
  const { controller, emit, onReady } = showViewfinder({ torch: true });
  expect(controller.setTorchMode).not.toHaveBeenCalled();
  await emit('onStarted');
  await emit('onStopped');
  await emit('onStarted');
  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
  expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
});

test('a failed camera is unavailable, but a failed torch is not', async () => {
  const { controller, emit, onUnavailable } = showViewfinder({ torch: true });
  controller.setTorchMode.mockRejectedValue(new Error('Too hot'));
  await emit('onStarted');
  expect(onUnavailable).not.toHaveBeenCalled();
  await emit('onError', new Error('No camera'));
  expect(onUnavailable).toHaveBeenCalled();
});

const BAND = { x: 0.1, y: 0.3, width: 0.8, height: 0.3 };

test.each([
  [BAND, BAND],
  [null, { x: 0, y: 0, width: 1, height: 1 }],
])(
  'with the guide %j, the shutter takes %j of the view',
  async (guide, part) => {
    const { emit, ref } = showViewfinder({ guide });
    const layout = { width: 390, height: 600 };
    await emit('onLayout', { nativeEvent: { layout } });
    await ref.current.takePhoto();
    expect(takePhoto).toHaveBeenLastCalledWith('photo output', part, layout);
  },
);
