import { MARK } from '../../src/constants/mark';
import { colors } from '../../tailwind.config';

export type Shape = { path: string; fill: string } | { path: string; stroke: string };

/** A square, `size` points across, with the mark's box centred in it at `markSize`. */
export interface Picture {
  size: number;
  markSize: number;
  shapes: Shape[];
}

const square = { path: 'M0 0h48v48H0z', fill: colors.charcoal };
const tile = {
  path: 'M12 0h24a12 12 0 0 1 12 12v24a12 12 0 0 1-12 12H12A12 12 0 0 1 0 36V12A12 12 0 0 1 12 0z',
  fill: colors.charcoal,
};

const plant = (shoots: string = colors.lime): Shape[] => [
  { path: MARK.stems, stroke: shoots },
  { path: MARK.leaves, fill: shoots },
  { path: MARK.stump, fill: colors.card },
];

/** As the app's own `Launch` draws it, so that one gives way to the other unseen. */
const launchMark = { size: 96, markSize: 96, shapes: [tile, ...plant()] };

export const ANDROID_PICTURES: Record<string, Picture> = {
  'drawable/ic_launcher_foreground': { size: 108, markSize: 68, shapes: plant() },
  'drawable/ic_notification': { size: 24, markSize: 30, shapes: plant(colors.card) },
  // Android 12 stretches a launch icon to 288 points.
  'drawable/launch_mark': { ...launchMark, size: 288 },
  'mipmap-anydpi/ic_launcher': { ...launchMark, size: 48, markSize: 44 },
};

export const IOS_PICTURES: Record<string, Picture & { scale: number }> = {
  'AppIcon.appiconset/AppIcon': {
    size: 1024,
    markSize: 1024,
    scale: 1,
    shapes: [square, ...plant()],
  },
  'LaunchMark.imageset/LaunchMark@2x': { ...launchMark, scale: 2 },
  'LaunchMark.imageset/LaunchMark@3x': { ...launchMark, scale: 3 },
};
