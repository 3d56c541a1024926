import { createContext } from 'react';

/** How far scrolling content must end above the bottom, to clear the tab bar and the home bar. */
export const BottomRoom = createContext(0);
