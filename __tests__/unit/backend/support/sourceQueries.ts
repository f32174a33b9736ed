import { readFileSync } from 'node:fs';
import { camelCase } from 'es-toolkit';
import ts from 'typescript';

const CLIENT_DIRECTORIES = ['src/hub', 'dev/hub'];
const COLLECTION_PATTERN =
  /acks|chunks|classes|commands|join_?codes|links|memberships|messages|students|transfers/i;
const WHERE_PATTERN = /where\(\s*'(\w+)',\s*'([^']+)'/g;
const ORDER_BY_PATTERN = /orderBy\(\s*'(\w+)'(, 'desc')?/g;
const EQUALITY_OPERATORS = ['==', 'in'];

function findQueryCalls(node) {
  const isQueryCall = ts.isCallExpression(node) && node.expression.getText() === 'query';
  return isQueryCall ? [node] : node.getChildren().flatMap(findQueryCalls);
}

/** Equality filters come first in an index, then the sort order, then range filters. */
function getIndexFields(callText) {
  const filters = [...callText.matchAll(WHERE_PATTERN)];
  const orderByField = new Map();
  for (const [, fieldPath, operator] of filters) {
    if (EQUALITY_OPERATORS.includes(operator)) orderByField.set(fieldPath, 'ASCENDING');
  }
  for (const [, fieldPath, descending] of callText.matchAll(ORDER_BY_PATTERN)) {
    orderByField.set(fieldPath, descending ? 'DESCENDING' : 'ASCENDING');
  }
  for (const [, fieldPath] of filters) {
    if (!orderByField.has(fieldPath)) orderByField.set(fieldPath, 'ASCENDING');
  }
  return [...orderByField].map(([fieldPath, order]) => ({ fieldPath, order }));
}

function parseQueryCall(call) {
  const collectionName = call.arguments[0].getText().match(COLLECTION_PATTERN)?.[0];
  const fields = getIndexFields(call.getText());
  if (!collectionName || fields.length === 0) {
    throw new Error(`Expected a collection name and inline constraints in ${call.getText()}`);
  }
  return { fileName: call.getSourceFile().fileName, collectionGroup: camelCase(collectionName), fields };
}

/** Returns the index that each `query()` call in the app and the hub needs. */
export function readSourceQueries() {
  return CLIENT_DIRECTORIES.flatMap((directory) => ts.sys.readDirectory(directory, ['.ts', '.tsx']))
    .map((fileName) =>
      ts.createSourceFile(fileName, readFileSync(fileName, 'utf8'), ts.ScriptTarget.Latest, true),
    )
    .flatMap(findQueryCalls)
    .map(parseQueryCall);
}
