// The emulator's REST API reads or replaces every document of a project in one request.
import { ENVIRONMENTS } from '../../../dev/environments.js';

const EMULATOR_URL = `http://127.0.0.1:${ENVIRONMENTS.test.ports.firestore}`;

function getDocumentsPath(projectId) {
  return `projects/${projectId}/databases/(default)/documents`;
}

async function callEmulator(projectId, methodName, body) {
  const response = await fetch(`${EMULATOR_URL}/v1/${getDocumentsPath(projectId)}:${methodName}`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${methodName} returned status ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

export async function clearDatabase(projectId) {
  await fetch(`${EMULATOR_URL}/emulator/v1/${getDocumentsPath(projectId)}`, { method: 'DELETE' });
}

async function queryAllDocuments(projectId, select) {
  const rows = await callEmulator(projectId, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }], select },
  });
  return rows.flatMap(({ document }) => (document ? { ...document, path: document.name.split('/documents/')[1] } : []));
}

/** Resolves to `[{ path, fields }]` for every document. `fields` has the REST format. */
export async function readDatabase(projectId) {
  return (await queryAllDocuments(projectId)).map(({ path, fields }) => ({ path, fields }));
}

/** Resolves to a Map from the path of every document to its update time. */
export async function readUpdateTimes(projectId) {
  const documents = await queryAllDocuments(projectId, { fields: [{ fieldPath: '__name__' }] });
  return new Map(documents.map(({ path, updateTime }) => [path, updateTime]));
}

/** Replaces the project's documents with a result of `readDatabase`. */
export async function restoreDatabase(projectId, documents) {
  const writes = documents.map(({ path, fields }) => ({
    update: { name: `${getDocumentsPath(projectId)}/${path}`, fields },
  }));
  await clearDatabase(projectId);
  await callEmulator(projectId, 'commit', { writes });
}
