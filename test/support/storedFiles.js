import { ENVIRONMENTS, getStandInUrl } from '../../dev/environments.js';
import { parseMediaPath } from '../../functions/domain/mediaPaths.js';

/** Puts `content`, a string or a Buffer, at `path` in the stand-in media store. */
export async function storeFile(path, content) {
  const response = await fetch(`${getStandInUrl(ENVIRONMENTS.test)}/media/${path}`, {
    method: 'PUT',
    headers: { 'content-type': parseMediaPath(path).contentType },
    body: content,
  });
  if (!response.ok) {
    throw new Error(`The upload to path (${path}) failed with status ${response.status}`);
  }
}
