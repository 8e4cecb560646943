import { createContext } from 'react';

/** Takes every tab back to its first screen, without asking about unsaved text. */
export const CloseScreens = createContext<() => void>(() => {});
