import { useEffect, useImperativeHandle, useState } from 'react';
import { Images } from 'react-native-nitro-image';
import { getDefaultCameraDevice } from 'react-native-vision-camera';
import { Text } from '../../src/components/ui';
import { camera, savePhoto } from '../../src/native/camera';
import type { Camera, ViewfinderProps } from '../../src/types/camera';

const [WIDTH, HEIGHT, SQUARE] = [1200, 600, 50];
const [BLACK, WHITE] = [0xff000000, 0xffffffff];

/** A chequerboard, which is wide and sharp enough to pass as a cheque. */
async function takePhoto() {
  const { buffer } = new Uint32Array(WIDTH * HEIGHT).map((_, at) => {
    const [column, row] = [(at % WIDTH) / SQUARE, at / WIDTH / SQUARE];
    return (Math.floor(column) + Math.floor(row)) % 2 ? BLACK : WHITE;
  });
  const pixels = { buffer, width: WIDTH, height: HEIGHT, pixelFormat: 'RGBA' } as const;
  return savePhoto(Images.loadFromRawPixelData(pixels));
}

function PretendViewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto }));
  useEffect(() => void onReady(), [onReady]);
  return (
    <Text color="card" centred style={{ margin: 'auto' }}>
      There is no camera, so the photo will be a test pattern.
    </Text>
  );
}

function Viewfinder(props: ViewfinderProps) {
  const [hasCamera, setHasCamera] = useState<boolean>();
  useEffect(() => {
    getDefaultCameraDevice(props.facing).then(device => setHasCamera(!!device));
  }, [props.facing]);
  if (hasCamera === undefined) return null;
  return hasCamera ? <camera.Viewfinder {...props} /> : <PretendViewfinder {...props} />;
}

/** The phone's own camera, or a stand-in where there is none, as on the iOS simulator. */
export const cameraOrStandIn: Camera = { ...camera, Viewfinder };
