import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

let configuredServices = null;

/** Called once by an entry point, with its adapters or stand-ins. */
export function configureServices(services) {
  configuredServices = services;
}

/** Returns the first argument of every handler: `{ db, auth, now, ...services }`. `now` is a Date. */
export function createContext() {
  if (!configuredServices) {
    throw new Error('createContext was called before configureServices');
  }
  return { ...configuredServices, db: getFirestore(), auth: getAuth(), now: new Date() };
}
