import { MARK } from '../../src/constants/mark';
import type { Picture, Shape } from './pictures';

const GENERATED = '<!-- Written by `npm run artwork`. -->';

const placing = ({ size, markSize }: Picture) => ({
  offset: (size - markSize) / 2,
  scale: Number((markSize / MARK.size).toFixed(6)),
});

const svgPath = (shape: Shape) =>
  'fill' in shape
    ? `<path d="${shape.path}" fill="${shape.fill}"/>`
    : `<path d="${shape.path}" fill="none" stroke="${shape.stroke}" stroke-width="${MARK.stemWidth}"/>`;

export function asSvg(picture: Picture): string {
  const { offset, scale } = placing(picture);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${picture.size} ${picture.size}">
  <g transform="translate(${offset} ${offset}) scale(${scale})">${picture.shapes.map(svgPath).join('')}</g>
</svg>`;
}

const drawablePath = (shape: Shape) =>
  'fill' in shape
    ? `<path android:fillColor="${shape.fill}" android:pathData="${shape.path}" />`
    : `<path android:strokeColor="${shape.stroke}" android:strokeWidth="${MARK.stemWidth}" android:pathData="${shape.path}" />`;

export function asVectorDrawable(picture: Picture): string {
  const { size, shapes } = picture;
  const { offset, scale } = placing(picture);
  return `${GENERATED}
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${offset}" android:translateY="${offset}" android:scaleX="${scale}" android:scaleY="${scale}">
        ${shapes.map(drawablePath).join('\n        ')}
    </group>
</vector>
`;
}

export function asColorResources(colors: Record<string, string>): string {
  const lines = Object.entries(colors).map(
    ([name, value]) => `<color name="${name}">${value}</color>`,
  );
  return `${GENERATED}
<resources>
    ${lines.join('\n    ')}
</resources>
`;
}
