import { defineCallable } from '../../runtime/defineEndpoint.js';
import * as linkCodes from './linkCodes.js';
import * as linkRequests from './linkRequests.js';
import * as parentLinks from './parentLinks.js';

export const getLinkCode = defineCallable(linkCodes.getLinkCode);
export const requestParentLink = defineCallable(linkRequests.requestParentLink);
export const withdrawLinkRequest = defineCallable(linkRequests.withdrawLinkRequest);
export const decideParentLink = defineCallable(linkRequests.decideParentLink);
export const revokeParentLink = defineCallable(parentLinks.revokeParentLink);
