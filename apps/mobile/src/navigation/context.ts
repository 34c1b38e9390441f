import { createContext, useContext } from 'react';
import type { Stage } from './routeTable';

/** Null outside navigation, as on the lock screen. */
export const StageContext = createContext<Stage | null>(null);

export const PlaceContext = createContext({ onScreen: true, canGoBack: false, aboveTabs: false });

export const useStage = () => useContext(StageContext);
export const usePlace = () => useContext(PlaceContext);

/** False while a screen waits under another one, or in another tab. */
export const useOnScreen = (): boolean => usePlace().onScreen;
