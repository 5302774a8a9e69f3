import type { ComponentType, Ref } from 'react';
import type { Rect } from './geometry';
import type { Photo } from './photos';

export interface Shutter {
  /** Rejects with `PhotoTooLargeError` before decoding an oversized photo. */
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  active: boolean;
  torch: boolean;
  /** The part of the view to photograph, in shares of it. Null takes it all. */
  guide: Rect | null;
  onReady(abilities: { hasTorch: boolean }): void;
  /** There is no camera, or it cannot start. */
  onUnavailable(): void;
}

export interface CameraAccess {
  /** `askable` means that the system would still show its question. */
  status: 'askable' | 'granted' | 'denied';
  /** Resolves to whether access was given. Stable between renders. */
  request(): Promise<boolean>;
}

export interface Camera {
  useAccess(): CameraAccess;
  openSettings(): Promise<void>;
  /** Fills its parent, and focuses where it is tapped. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
