import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { splitIntoChunks } from '../../../../functions/domain/arrays.js';
import { listLatexSources } from '../../../../functions/domain/richText.js';
import { MAX_FORMULAS_PER_REQUEST } from '../../../../functions/domain/testAuthoring.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useIsOffline } from '../../../services/connectivity.js';

const PENDING = 'pending';
const INVALID = 'invalid';

/** Maps a LaTeX source to its rendered formula, `PENDING` or `INVALID`. */
const useFormulaCache = create(() => ({ formulasByLatex: new Map() }));
const queuedSources = [];

function updateCache(latexSources, getEntry) {
  useFormulaCache.setState(({ formulasByLatex }) => ({
    formulasByLatex: new Map([...formulasByLatex, ...latexSources.map((latex, index) => [latex, getEntry(index)])]),
  }));
}

async function fetchFormulas(callFunction, latexSources) {
  try {
    const { formulas } = await callFunction('previewFormulas', { latexSources });
    updateCache(latexSources, (sourceIndex) => formulas[sourceIndex] ?? INVALID);
  } catch {
    // The formulas show as source text until the next request for them succeeds.
    updateCache(latexSources, () => undefined);
  }
}

async function requestFormulas(callFunction, latexSources) {
  const missingSources = latexSources.filter((latex) => !useFormulaCache.getState().formulasByLatex.get(latex));
  if (missingSources.length === 0) {
    return;
  }
  updateCache(missingSources, () => PENDING);
  queuedSources.push(...missingSources);
  // The rows that mount in one render share a request.
  await Promise.resolve();
  splitIntoChunks(queuedSources.splice(0), MAX_FORMULAS_PER_REQUEST).forEach((chunk) =>
    fetchFormulas(callFunction, chunk),
  );
}

/** Renders the formulas in `texts` on the server. Returns `{ formulas, invalidSources, isPending }`. */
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
    const entries = latexSources.map((latex) => formulasByLatex.get(latex));
    return {
      formulas: entries.filter((entry) => entry?.latex),
      invalidSources: latexSources.filter((latex) => formulasByLatex.get(latex) === INVALID),
      isPending: entries.includes(PENDING),
    };
  }, [formulasByLatex, sourcesKey]);
}
