import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Linter } from 'eslint';

const modulesByPath = new Map();

/** Returns `{ filePath, sourceCode, nodes }`. ESLint supplies the parser and the variable scopes. */
export function parseModule(filePath, text) {
  const module = { filePath, nodes: [] };
  function createListeners({ sourceCode }) {
    module.sourceCode = sourceCode;
    return { '*': (node) => module.nodes.push(node) };
  }
  const messages = new Linter().verify(text, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { local: { rules: { collect: { create: createListeners } } } },
    rules: { 'local/collect': 'error' },
  });
  if (!module.sourceCode) {
    throw new Error(`Parsing ${filePath} failed: ${messages[0].message}`);
  }
  return module;
}

export function getModule(filePath) {
  if (!modulesByPath.has(filePath)) {
    modulesByPath.set(filePath, parseModule(filePath, readFileSync(filePath, 'utf8')));
  }
  return modulesByPath.get(filePath);
}

function findVariable(scope, name) {
  return scope && (scope.set.get(name) ?? findVariable(scope.upper, name));
}

/** Returns `{ module, definition }` for the declaration of `identifier`, following a relative import. */
export function findDefinition(identifier, module) {
  const [definition] = findVariable(module.sourceCode.getScope(identifier), identifier.name)?.defs ?? [];
  const importPath = definition?.node.type === 'ImportSpecifier' ? definition.parent.source.value : '';
  if (!importPath.startsWith('.')) {
    return { module, definition };
  }
  const exporter = getModule(join(dirname(module.filePath), importPath));
  const moduleScope = exporter.sourceCode.scopeManager.scopes.find(({ type }) => type === 'module');
  return { module: exporter, definition: moduleScope.set.get(definition.node.imported.name)?.defs[0] };
}
