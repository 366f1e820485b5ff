import { defineCallable, definePublicCallable, defineTrigger } from '../../runtime/defineEndpoint.js';
import * as displayNames from './displayNames.js';
import * as roles from './roles.js';
import * as signIn from './signIn.js';

export const requestOtp = definePublicCallable(signIn.requestOtp);
export const verifyOtp = definePublicCallable(signIn.verifyOtp);
export const createProfile = definePublicCallable(signIn.createProfile);
export const setUserRole = defineCallable(roles.setUserRole);
export const propagateUserName = defineTrigger('users/{userId}', displayNames.propagateUserName);
