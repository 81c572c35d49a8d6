import ts from 'typescript';
import { readSourceFiles } from './sourceFiles';

const UNKNOWN_QUERY = { collectionName: null, clauses: [] };

function listNodes(node) {
  return [node, ...node.getChildren().flatMap(listNodes)];
}

const getMethodName = node =>
  ts.isCallExpression(node) &&
  ts.isPropertyAccessExpression(node.expression) &&
  node.expression.name.text;
const isClauseCall = node => ['where', 'orderBy'].includes(getMethodName(node));

/** A name that is computed at run time is returned in brackets, which no index matches. */
const getLiteralText = node => (ts.isStringLiteral(node) ? node.text : `[${node.getText()}]`);
const getCollectionName = node =>
  /^(\w+)Collection$/.exec(node.getText())?.[1] ?? getLiteralText(node);

function listFileQueries({ filePath, text }) {
  const sourceFile = ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
  const nodes = listNodes(sourceFile);
  const resolvedCalls = new Set();

  /** Returns the queries that `node` can evaluate to. It follows the constants of the same file. */
  function resolveQueries(node, ancestors = []) {
    const resolveChild = child => resolveQueries(child, [...ancestors, node]);
    if (!node || ancestors.includes(node)) {
      return [UNKNOWN_QUERY];
    }
    if (ts.isIdentifier(node)) {
      const declaration = nodes.findLast(
        other =>
          ts.isVariableDeclaration(other) &&
          other.name.getText() === node.text &&
          other.pos < node.pos,
      );
      return resolveChild(declaration?.initializer);
    }
    if (ts.isArrowFunction(node)) {
      return resolveChild(node.body);
    }
    if (ts.isConditionalExpression(node)) {
      return [node.whenTrue, node.whenFalse].flatMap(resolveChild);
    }
    if (!ts.isCallExpression(node)) {
      return [UNKNOWN_QUERY];
    }
    const [first, second] = node.arguments;
    if (['getCollectionRef', 'readRecords'].includes(node.expression.getText())) {
      return resolveChild(second).map(query => ({
        ...query,
        collectionName: getCollectionName(first),
      }));
    }
    const queries = resolveChild(
      getMethodName(node) ? node.expression.expression : node.expression,
    );
    if (!isClauseCall(node)) {
      return queries;
    }
    const clause = [getLiteralText(first), second ? getLiteralText(second) : 'asc', node];
    return queries.map(query => ({ ...query, clauses: [...query.clauses, clause] }));
  }

  const getSource = node =>
    `${filePath}:${sourceFile.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
  const queries = [];
  // Outer calls come first, so the inner calls of a chain are not taken for queries of their own.
  for (const node of nodes.filter(ts.isCallExpression)) {
    for (const query of resolvedCalls.has(node) ? [] : resolveQueries(node)) {
      if (query.collectionName) {
        query.clauses.forEach(([, , call]) => resolvedCalls.add(call));
        queries.push({ ...query, source: getSource(node) });
      }
    }
  }
  const unresolvedCall = nodes.find(node => isClauseCall(node) && !resolvedCalls.has(node));
  if (unresolvedCall) {
    throw new Error(
      `The query at ${getSource(unresolvedCall)} must start from getCollectionRef or readRecords`,
    );
  }
  return queries;
}

/** Reads every `where` and `orderBy` call of the server from its source. */
export function listServerQueries() {
  return readSourceFiles('functions/src').flatMap(listFileQueries);
}
