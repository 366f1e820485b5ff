import { createContext, useContext } from 'react';

export const UserContext = createContext(null);

/** Returns the signed-in user's document. It is null only on the sign-in screens. */
export function useUser() {
  return useContext(UserContext);
}
