import { CLAUSE_NAMES, evaluateNode, UNKNOWN } from './evaluateNode.js';

/** True for an app source with a clause, and for a call of the Admin SDK's `where`, `orderBy` or `sum`. */
function hasClause(node) {
  if (node.type === 'ObjectExpression') {
    return node.properties.some(({ key }) => CLAUSE_NAMES.includes(key?.name));
  }
  return CLAUSE_NAMES.includes(node.callee?.property?.name);
}

/** True if the surrounding expression adds a clause, so that `node` is not the query that runs. */
function isExtended({ parent }) {
  return ['SpreadElement', 'MemberExpression'].includes(parent.type) && hasClause(parent.parent);
}

function isQuery(value) {
  return Boolean(value.path) && CLAUSE_NAMES.some((name) => value[name]);
}

function isResolved({ path = UNKNOWN, where = [], orderBy = [], sum }) {
  const names = [path.split('/').at(-1), sum, ...[...where, ...orderBy].flatMap((clause) => clause.slice(0, 2))];
  return !names.join().includes(UNKNOWN);
}

function getLocation({ filePath, sourceCode }, node) {
  const declaration = sourceCode.getAncestors(node).find(({ id }) => id?.name);
  return `${filePath} ${declaration?.id.name}`;
}

/** Returns `[{ node, location, sources, visitedNodes }]`: each clause, and each call of a function that builds a query. */
function listSites(module) {
  return module.nodes
    .filter((node) => (hasClause(node) || node.callee?.type === 'Identifier') && !isExtended(node))
    .map((node) => {
      const visitedNodes = new Set();
      const sources = evaluateNode(node, { module, visitedNodes, callStack: [] }).filter(Boolean);
      return { node, location: getLocation(module, node), sources, visitedNodes };
    })
    .filter(({ node, sources }) => hasClause(node) || sources.some(isQuery));
}

/**
 * Returns `{ queries, unresolvedLocations }`. A query is `{ location, source }`, and a location is a file path and a
 * top-level name. A site is unresolved if its collection, a field or an operator is unknown, and no caller supplies it.
 */
export function findQueries(modules) {
  const sites = modules.flatMap(listSites);
  const resolvedSites = sites.filter(({ sources }) => sources.every(isResolved));
  const resolvedNodes = new Set(resolvedSites.flatMap(({ visitedNodes }) => [...visitedNodes]));
  const unresolvedSites = sites.filter(({ node }) => !resolvedNodes.has(node));

  return {
    queries: resolvedSites.flatMap(({ location, sources }) => sources.map((source) => ({ location, source }))),
    unresolvedLocations: [...new Set(unresolvedSites.map(({ location }) => location))],
  };
}
