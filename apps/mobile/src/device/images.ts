import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageProcessor } from '@/services/camera';

const JPEG_QUALITY = 0.8;

export const deviceImages: ImageProcessor = {
  async resizePhoto(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri);
    // Decoding applies the EXIF orientation, so these are the displayed dimensions.
    const decodedImage = await context.renderAsync();
    let image = decodedImage;
    try {
      const { width, height } = decodedImage;
      if (Math.max(width, height) > maxSidePx) {
        // Given one dimension, the library keeps the aspect ratio.
        const size = width >= height ? { width: maxSidePx } : { height: maxSidePx };
        image = await context.resize(size).renderAsync();
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // A decoded photo holds tens of megabytes, too much to leave to the garbage collector.
      for (const nativeObject of new Set([image, decodedImage, context])) nativeObject.release();
    }
  },
};
