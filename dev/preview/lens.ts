import { create } from 'zustand';

interface Lens {
  allowed: boolean;
  /** What the stand-in camera sees: the webcam, or a picture's address. */
  scene: MediaStream | string | null;
}

export const useLens = create<Lens>(() => ({ allowed: true, scene: null }));

export function pointLensAt(scene: MediaStream | string): void {
  const before = useLens.getState().scene;
  if (typeof before === 'string') {
    URL.revokeObjectURL(before);
  } else {
    before?.getTracks().forEach(track => track.stop());
  }
  useLens.setState({ scene });
}

export const sampleAddress = (id: string): string => `/photos/${id}.jpg`;
