import { createContext } from 'react';

/** What a screen tells its scrolling content. */
export const ContentFrame = createContext({
  /** How far the content must end above the bottom, to clear the tab bar and the home bar. */
  paddingBottom: 0,
  wide: false,
  refreshes: false,
});
