import { createContext } from 'react';

/** Provides `scrollToView(view)` of the enclosing `ScrollBody`. */
export const ScrollContext = createContext(() => {});
