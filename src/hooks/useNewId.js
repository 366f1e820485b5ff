import { useState } from 'react';
import { useBackend } from '../contexts/ServicesContext.js';
import { generateId } from '../services/backend.js';

/** Returns a document id that is stable for the component's lifetime, so that a retried save creates no duplicate. */
export function useNewId() {
  const { db } = useBackend();
  const [id] = useState(() => generateId(db));
  return id;
}
