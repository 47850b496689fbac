import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { type Image, Images } from 'react-native-nitro-image';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { useIsCovered } from '../hooks/useIsCovered';
import type { Camera, Photo, ViewfinderProps } from '../types/camera';
import { pathOf, uriOf } from './files';
import { greyImageOf } from './greyImage';
import { takenFolder } from './keptFiles';
import { newUuid } from './uuid';

const JPEG_QUALITY = 85;

export async function savePhoto(image: Image): Promise<Photo> {
  const { width, height } = image;
  const path = await takenFolder.pathFor(`${newUuid()}.jpg`);
  // iOS holds a photo's rotation as a flag. Drawing it afresh turns the pixels themselves upright.
  const upright = await image.resizeAsync(width, height);
  await upright.saveToFileAsync(path, 'jpg', JPEG_QUALITY);
  return { uri: uriOf(path), width, height };
}

function Viewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const isCovered = useIsCovered();
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const captured = await output.capturePhoto({}, {});
      return savePhoto(await captured.toImageAsync().finally(() => captured.dispose()));
    },
  }));

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={facing}
      outputs={[output]}
      isActive={!isCovered}
      // Held flat over a cheque, a phone can't sense which way is up.
      orientationSource="interface"
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  async readGrey(photo, width) {
    const image = await Images.loadFromFileAsync(pathOf(photo.uri));
    const scaled = await image.resizeAsync(width, Math.round((photo.height * width) / photo.width));
    return greyImageOf(await scaled.toRawPixelDataAsync());
  },
};
