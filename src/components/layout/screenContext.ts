import { createContext } from 'react';

export interface ScreenLayout {
  /** The part of the bottom safe area that the screen pads. */
  bottomInset: number;
  /** Excludes `bottomInset`. 0 when the screen has no action bar. */
  actionBarHeight: number;
  setActionBarHeight: (height: number) => void;
  shrinksForKeyboard: boolean;
}

export const ScreenContext = createContext<ScreenLayout>({
  bottomInset: 0,
  actionBarHeight: 0,
  setActionBarHeight: () => undefined,
  shrinksForKeyboard: false,
});
