import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { splitIntoChunks } from '../../../../functions/domain/arrays.js';
import { listLatexSources } from '../../../../functions/domain/richText.js';
import { MAX_FORMULAS_PER_REQUEST } from '../../../../functions/domain/testAuthoring.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useIsOffline } from '../../../services/connectivity.js';

/** Maps a LaTeX source to its rendered formula, or to null if it is invalid. */
const useFormulaCache = create(() => ({ formulasByLatex: new Map() }));
const requestedSources = new Set();
const queuedSources = [];

async function fetchFormulas(callFunction, latexSources) {
  try {
    const { formulas } = await callFunction('previewFormulas', { latexSources });
    useFormulaCache.setState(({ formulasByLatex }) => ({
      formulasByLatex: new Map([...formulasByLatex, ...latexSources.map((latex, index) => [latex, formulas[index]])]),
    }));
  } catch {
    // The formulas show as source text until the next request for them succeeds.
    latexSources.forEach((latex) => requestedSources.delete(latex));
  }
}

async function requestFormulas(callFunction, latexSources) {
  for (const latex of latexSources.filter((source) => !requestedSources.has(source))) {
    requestedSources.add(latex);
    queuedSources.push(latex);
  }
  // The rows that mount in one render share a request.
  await Promise.resolve();
  splitIntoChunks(queuedSources.splice(0), MAX_FORMULAS_PER_REQUEST).forEach((chunk) =>
    fetchFormulas(callFunction, chunk),
  );
}

/** Renders the formulas in `texts` on the server. Returns `{ formulas, invalidSources }` for those that have arrived. */
export function useFormulas(texts) {
  const { callFunction } = useBackend();
  const isOffline = useIsOffline();
  const formulasByLatex = useFormulaCache((cache) => cache.formulasByLatex);
  const sourcesKey = JSON.stringify(listLatexSources(texts));

  useEffect(() => {
    if (!isOffline) {
      requestFormulas(callFunction, JSON.parse(sourcesKey));
    }
  }, [callFunction, isOffline, sourcesKey]);

  return useMemo(() => {
    const latexSources = JSON.parse(sourcesKey);
    return {
      formulas: latexSources.flatMap((latex) => formulasByLatex.get(latex) ?? []),
      invalidSources: latexSources.filter((latex) => formulasByLatex.get(latex) === null),
    };
  }, [formulasByLatex, sourcesKey]);
}
