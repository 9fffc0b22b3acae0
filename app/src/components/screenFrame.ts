import { createContext, useContext } from 'react';

/** Where navigation has put a screen. */
export interface ScreenFrame {
  /** True while it is on screen, also when a panel beside it has the focus. */
  visible: boolean;
  /** True when a tab bar under it already keeps clear of the home bar. */
  aboveTabs?: boolean;
  onBack?: () => void;
  /** Set when it is a panel beside another screen. */
  onClose?: () => void;
  setTitle?: (title: string) => void;
}

export const ScreenFrameContext = createContext<ScreenFrame>({ visible: true });

export const useScreenFrame = (): ScreenFrame => useContext(ScreenFrameContext);
