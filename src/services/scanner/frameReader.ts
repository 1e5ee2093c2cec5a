import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { CameraView, PictureRef } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { LayoutRectangle } from 'react-native';
import type { Size } from '../../utils/size';
import { readVinsFromText } from '../vin/recognizedText';
import { calculateCropGeometry, type CropGeometry } from './cropGeometry';

/** Writes the cropped picture to the cache directory, and returns the file's URI. */
async function saveCrop(picture: PictureRef, { rotation, crop }: CropGeometry): Promise<string> {
  const context = ImageManipulator.manipulate(picture);
  try {
    if (rotation !== 0) context.rotate(rotation);
    const image = await context.crop(crop).renderAsync();
    return (await image.saveAsync().finally(() => image.release())).uri;
  } finally {
    context.release();
  }
}

async function recognizeAndDeleteFile(uri: string): Promise<string> {
  try {
    return (await TextRecognition.recognize(uri)).text;
  } finally {
    new File(uri).delete();
  }
}

/** Returns a function that takes one picture and resolves with the text in `scanArea`. */
export function createFrameReader(
  camera: CameraView,
  preview: Size,
  scanArea: LayoutRectangle,
): () => Promise<string> {
  let isFlipped = false;
  return async function readFrame() {
    const picture = await camera.takePictureAsync({ shutterSound: false, pictureRef: true });
    try {
      const geometry = calculateCropGeometry(picture, preview, scanArea, isFlipped);
      const text = await recognizeAndDeleteFile(await saveCrop(picture, geometry));
      // Android does not report which way up the picture is, so the other way is tried on a miss.
      if (readVinsFromText(text).length === 0) isFlipped = !isFlipped;
      return text;
    } finally {
      picture.release();
    }
  };
}
