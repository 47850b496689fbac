import type { ComponentType, Ref } from 'react';

/** An upright JPEG in a temporary file. `Files.keep` makes it outlast a restart. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** One byte of brightness for each pixel, row by row. */
export interface GreyImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export interface Shutter {
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  facing: 'front' | 'back';
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Whether the customer has already allowed it. */
  hasPermission(): boolean;
  /** Asks if the phone still lets us, and says whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** The photo's brightness, scaled to `width` pixels across. */
  readGrey(photo: Photo, width: number): Promise<GreyImage>;
}
