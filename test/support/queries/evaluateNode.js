// Evaluates the expressions that build queries, without running them.
import { findDefinition } from './sourceModules.js';

/** Stands for a value that depends on run-time data. */
export const UNKNOWN = '?';
export const CLAUSE_NAMES = ['where', 'orderBy', 'sum'];

function listCombinations(valueLists) {
  return valueLists.reduce((rows, values) => rows.flatMap((row) => values.map((value) => [...row, value])), [[]]);
}

function evaluateList(nodes, context) {
  const parts = nodes.map((node) =>
    node.type === 'SpreadElement'
      ? evaluateNode(node.argument, context)
      : evaluateNode(node, context).map((value) => [value]),
  );
  return listCombinations(parts).map((row) => row.flat());
}

function evaluateProperty(property, context) {
  if (property.type === 'SpreadElement') {
    return evaluateNode(property.argument, context).map((value) => (value === UNKNOWN ? { where: UNKNOWN } : value));
  }
  const { name } = property.key;
  return ['path', ...CLAUSE_NAMES].includes(name)
    ? evaluateNode(property.value, context).map((value) => ({ [name]: value }))
    : [{}];
}

function addClause(query, clauseName, clause) {
  return query === UNKNOWN ? UNKNOWN : { ...query, [clauseName]: [...(query[clauseName] ?? []), clause.slice(0, 2)] };
}

// The Admin SDK's builders produce the format of the app's sources.
const METHODS = {
  collection: (_parent, [path]) => ({ path }),
  collectionGroup: (_db, [path]) => ({ path, isCollectionGroup: true }),
  where: (query, clause) => addClause(query, 'where', clause),
  orderBy: (query, clause) => addClause(query, 'orderBy', clause),
  select: (query) => query,
  limit: (query) => query,
  documentId: () => '__name__',
  join: (items, [separator]) => (Array.isArray(items) ? items.join(separator) : UNKNOWN),
  filter: (items, [predicate]) => (Array.isArray(items) && predicate === Boolean ? items.filter(Boolean) : UNKNOWN),
};

function evaluateCall({ callee, arguments: argumentNodes }, context) {
  if (callee.type === 'MemberExpression' && Object.hasOwn(METHODS, callee.property.name)) {
    const calls = listCombinations([evaluateNode(callee.object, context), evaluateList(argumentNodes, context)]);
    return calls.map(([receiver, args]) => METHODS[callee.property.name](receiver, args));
  }
  const { module, definition } = findDefinition(callee, context.module);
  const lastStatement = definition?.type === 'FunctionName' && definition.node.body.body.at(-1);
  if (lastStatement?.type !== 'ReturnStatement' || context.callStack.includes(definition)) {
    return [UNKNOWN];
  }
  return evaluateList(argumentNodes, context).flatMap((args) => {
    const entries = definition.node.params.map((parameter, index) =>
      parameter.type === 'RestElement' ? [parameter.argument, args.slice(index)] : [parameter, args[index]],
    );
    const callStack = [...context.callStack, definition];
    return evaluateNode(lastStatement.argument, { ...context, module, callStack, parameterValues: new Map(entries) });
  });
}

function evaluateIdentifier(identifier, context) {
  const { module, definition } = findDefinition(identifier, context.module);
  if (context.parameterValues?.has(definition?.name)) {
    return [context.parameterValues.get(definition.name)];
  }
  if (definition?.parent?.kind === 'const' && definition.node.id === definition.name && definition.node.init) {
    return evaluateNode(definition.node.init, { ...context, module });
  }
  return [identifier.name === 'Boolean' ? Boolean : UNKNOWN];
}

/**
 * Returns the possible values of `node`, one per branch of each condition. `context` is `{ module, callStack,
 * visitedNodes }`, and each evaluated node is added to the Set `visitedNodes`.
 */
export function evaluateNode(node, context) {
  const evaluateChild = (child) => evaluateNode(child, context);
  context.visitedNodes.add(node);

  switch (node.type) {
    case 'Literal':
      return [node.value];
    case 'TemplateLiteral': {
      const raw = node.quasis.map(({ value }) => value.raw);
      return listCombinations(node.expressions.map(evaluateChild)).map((values) => String.raw({ raw }, ...values));
    }
    case 'ArrayExpression':
      return evaluateList(node.elements, context);
    case 'ObjectExpression': {
      const parts = node.properties.map((property) => evaluateProperty(property, context));
      return listCombinations(parts).map((row) => Object.assign({}, ...row));
    }
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(evaluateChild);
    case 'LogicalExpression':
      return [...(node.operator === '&&' ? [null] : evaluateChild(node.left)), ...evaluateChild(node.right)];
    case 'CallExpression':
      return evaluateCall(node, context);
    case 'Identifier':
      return evaluateIdentifier(node, context);
    default:
      return [UNKNOWN];
  }
}
