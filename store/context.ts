import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../types/services';
import type { Capture } from './capture/createCapture';
import type { CaptureState } from './capture/state';
import type { History } from './history/createHistory';
import type { HistoryState } from './history/createMirror';

/** What screens can reach. Storage and files are not among it. */
export interface Stores extends Pick<Services, 'camera' | 'recognizer'> {
  history: History;
  capture: Capture;
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('A screen was rendered outside the app.');
  }
  return stores;
}

/** The saved history. It changes only when the shopper saves or deletes. */
export const useHistory = (): HistoryState =>
  useStore(useStores().history.store);

export const useCapture = <Part>(select: (state: CaptureState) => Part): Part =>
  useStore(useStores().capture.store, select);
