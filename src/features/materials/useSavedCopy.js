import { useSavedFiles } from '../media/index.js';
import { getMaterialHref } from './queries.js';

/** Returns the phone's file of a material, which can be of an older version, or null. */
export function useSavedCopy(materialId) {
  return useSavedFiles().listedFiles.find(({ href }) => href === getMaterialHref(materialId)) ?? null;
}

/** Returns the options of `saveFile` that list the file of `material` in Downloads. */
export function getSaveOptions({ id, mediaUrl, version, title }) {
  return { path: mediaUrl, version, title, href: getMaterialHref(id), isListed: true };
}
