import memoize from 'lodash-es/memoize';
import { useEffect, useImperativeHandle } from 'react';
import type { Camera, Photo, ViewfinderProps } from '../../../src/types/camera';
import { colors } from '../../../tailwind.config';
import { condition } from './conditions';

function canvasOf(width: number, height: number) {
  const pen = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!pen) throw new Error('This browser has no canvas');
  return pen;
}

/** A specimen document, as sharp or as poor as the panel asks. */
const drawPhoto = memoize((quality: string): Photo => {
  const scale = quality === 'small' ? 0.5 : 1;
  const pen = canvasOf(1600 * scale, 900 * scale);
  const page = canvasOf(1600, 900);
  page.fillStyle = colors.selected;
  page.fillRect(0, 0, 1600, 900);
  page.fillStyle = colors.title;
  page.font = '48px monospace';
  for (let y = 150; y < 850; y += 130) {
    page.fillText('SPECIMEN 000123 00-00-00 00000000 SPECIMEN', 180, y);
    page.fillRect(180, y + 24, 1240, 3);
  }
  if (quality === 'blurred') pen.filter = 'blur(6px)';
  const { width, height } = pen.canvas;
  pen.drawImage(page.canvas, -20, -20, width + 40, height + 40);
  return { uri: pen.canvas.toDataURL('image/jpeg', 0.6), width, height };
});

const SHUTTER_MS = 100;

/** A real camera answers after the tap, not inside it. */
const takePhoto = () =>
  new Promise(done => setTimeout(done, SHUTTER_MS)).then(() => drawPhoto(condition('camera')));

function Viewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto }));
  useEffect(onReady, [onReady]);
  return (
    <div aria-hidden className={`specimen ${condition('camera')}`}>
      SPECIMEN
    </div>
  );
}

export const browserCamera: Camera = {
  Viewfinder,
  hasPermission: () => condition('camera') !== 'refused',
  requestPermission: async () => browserCamera.hasPermission(),

  async readGrey(photo, width) {
    const height = Math.round((photo.height * width) / photo.width);
    const image = Object.assign(new Image(), { src: photo.uri });
    await image.decode();
    const pen = canvasOf(width, height);
    pen.filter = 'grayscale(1)';
    pen.drawImage(image, 0, 0, width, height);
    const rgba = pen.getImageData(0, 0, width, height).data;
    // Each pixel's low byte is its red, which in a grey image is its brightness.
    return { width, height, pixels: new Uint8Array(new Uint32Array(rgba.buffer)) };
  },
};
