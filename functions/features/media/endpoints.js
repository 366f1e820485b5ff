import { defineCallable } from '../../runtime/defineEndpoint.js';
import * as mediaUrls from './mediaUrls.js';

export const createUploadUrl = defineCallable(mediaUrls.createUploadUrl);
export const createDownloadUrl = defineCallable(mediaUrls.createDownloadUrl);
