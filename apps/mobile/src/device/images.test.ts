import { ImageManipulator } from 'expo-image-manipulator';
import { deviceImages } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('deviceImages.resizePhoto', () => {
  it.each([
    [{ width: 4032, height: 3024 }, [[{ width: 1920 }]]],
    [{ width: 3024, height: 4032 }, [[{ height: 1920 }]]],
    [{ width: 1920, height: 1080 }, []],
  ])('for a photo of %j resizes with %j', async (size, expectedCalls) => {
    const image = { ...size, saveAsync: async () => ({ uri: 'file:///resized' }), release() {} };
    const context = {
      renderAsync: async () => image,
      resize: jest.fn(() => context),
      release() {},
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    await deviceImages.resizePhoto('file:///original', 1920);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });
});
