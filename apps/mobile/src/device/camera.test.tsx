import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { deviceCamera, NativeCameraView } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { HD_16_9: 'HD_16_9', QHD_4_3: 'QHD_4_3' },
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn(), requestMicrophonePermission: jest.fn() },
}));

function renderCamera({ device = { hasFlash: true }, ...overrides } = {}) {
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/1.jpg' })) };
  const videoOutput = { name: 'video' };
  useCameraDevice.mockReturnValue(device);
  usePhotoOutput.mockReturnValue(photoOutput);
  useVideoOutput.mockReturnValue(videoOutput);
  const props = {
    ref: createRef(),
    isActive: true,
    facing: 'back',
    mode: 'photo',
    isAudioEnabled: false,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const controller = { setTorchMode: jest.fn(async () => undefined) };
  render(<NativeCameraView {...props} />, { createNodeMock: () => ({ controller }) });
  return { ...props, photoOutput, videoOutput, controller };
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe.each([
  ['requestPermission', 'cameraPermissionStatus', 'requestCameraPermission'],
  ['requestMicrophonePermission', 'microphonePermissionStatus', 'requestMicrophonePermission'],
])('deviceCamera.%s', (methodName, statusName, promptName) => {
  it('does not prompt when the permission is granted', async () => {
    VisionCamera[statusName] = 'authorized';

    expect(await deviceCamera[methodName]()).toBe(true);
    expect(VisionCamera[promptName]).not.toHaveBeenCalled();
  });

  it.each([true, false])("resolves to the prompt's answer, %s", async (isGranted) => {
    VisionCamera[statusName] = 'not-determined';
    VisionCamera[promptName].mockResolvedValue(isGranted);

    expect(await deviceCamera[methodName]()).toBe(isGranted);
  });
});

describe('NativeCameraView', () => {
  it('captures photos as JPEG', () => {
    renderCamera();

    expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  });

  it("returns a photo's path as a URI", async () => {
    const { ref } = renderCamera();

    expect(await ref.current.capturePhoto({ isFlashOn: false })).toBe('file:///cache/1.jpg');
  });

  it.each([
    [true, 'on'],
    [false, 'off'],
  ])('with hasFlash %s, asks for flashMode %s', async (hasFlash, flashMode) => {
    const { ref, photoOutput } = renderCamera({ device: { hasFlash } });

    await ref.current.capturePhoto({ isFlashOn: true });

    expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  });

  it.each([true, false])('configures 720p MP4 at 1.5 Mbit/s with audio %s', (isAudioEnabled) => {
    renderCamera({ mode: 'video', isAudioEnabled });

    expect(useVideoOutput).toHaveBeenLastCalledWith({
      fileType: 'mp4',
      targetResolution: 'HD_16_9',
      targetBitRate: 1_500_000,
      enableAudio: isAudioEnabled,
    });
  });

  it.each(['photo', 'video'])('attaches only the %s output in that mode', (mode) => {
    const camera = renderCamera({ mode });

    expect(screen.root.props.outputs).toEqual([camera[`${mode}Output`]]);
  });

  it('is ready once the session is configured', () => {
    const { onReady } = renderCamera();

    act(() => screen.root.props.onConfigured());

    expect(onReady).toHaveBeenCalledWith({ hasFlash: true });
  });

  it('reports no flash for video on a camera whose flash cannot stay on', () => {
    const device = { hasFlash: true, hasTorch: false };
    const { onReady } = renderCamera({ device, mode: 'video' });

    act(() => screen.root.props.onConfigured());

    expect(onReady).toHaveBeenCalledWith({ hasFlash: false });
  });

  it.each([
    [true, 'on'],
    [false, 'off'],
  ])('with isTorchOn %s, sets the torch %s', (isTorchOn, torchMode) => {
    const { controller } = renderCamera({ mode: 'video', isTorchOn });

    expect(controller.setTorchMode).toHaveBeenLastCalledWith(torchMode);
  });

  it.each(['onStarted', 'onConfigured'])('turns the torch on again after %s', (eventName) => {
    const { controller } = renderCamera({ mode: 'video', isTorchOn: true });
    controller.setTorchMode.mockClear();

    act(() => screen.root.props[eventName]());

    expect(controller.setTorchMode).toHaveBeenCalledWith('on');
  });

  it('reports no error when the torch cannot be set', async () => {
    const { controller, onError } = renderCamera({ mode: 'video', isTorchOn: true });
    controller.setTorchMode.mockRejectedValue(new Error('Camera is not active.'));

    await act(async () => screen.root.props.onStarted());

    expect(onError).not.toHaveBeenCalled();
  });

  it('reports an error when no camera is listed within 5 seconds', () => {
    jest.useFakeTimers();
    const { onError } = renderCamera({ device: null });

    act(() => jest.advanceTimersByTime(5000));

    expect(onError).toHaveBeenCalledWith(new Error('No camera has facing back'));
  });
});
