import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters or stand-ins that the entry point passed to `registerApp`. */
export function useServices() {
  return useContext(ServicesContext);
}

/** Returns `{ auth, db, reader, callFunction }`. */
export function useBackend() {
  return useServices().backend;
}
