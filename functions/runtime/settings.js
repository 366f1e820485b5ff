import { HttpsError } from 'firebase-functions/v2/https';

export function getRequiredSetting(environment, name) {
  const value = environment[name]?.trim();
  if (!value) {
    throw new Error(`Required setting ${name} is not set`);
  }
  return value;
}

/** Returns a required https address without a trailing slash. */
export function getHttpsSetting(environment, name) {
  const address = getRequiredSetting(environment, name);
  if (!URL.canParse(address) || new URL(address).protocol !== 'https:') {
    throw new Error(`Setting ${name} must be an https address`);
  }
  return address.replace(/\/+$/, '');
}

/** Returns `context[serviceName]`. An optional service without settings is null, and the app reports it as unavailable. */
export function getRequiredService(context, serviceName) {
  if (!context[serviceName]) {
    throw new HttpsError('failed-precondition', `Service ${serviceName} is not configured`, {
      reason: 'service-unavailable',
    });
  }
  return context[serviceName];
}
