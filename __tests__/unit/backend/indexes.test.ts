import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import { readSourceQueries } from './support/sourceQueries';

// The emulator runs any query without an index, so only this test detects a missing one.

const FUNCTION_QUERIES = [
  ['joinCodes', 'classId'],
  ['students', 'lastSeenAt'],
  ['wrongCodes', 'expiresAt'],
].map(([collectionGroup, fieldPath]) => ({
  fileName: 'functions/src',
  collectionGroup,
  fields: [{ fieldPath, order: 'ASCENDING' }],
}));

const AUTOMATIC_INDEXES = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }];

function findFieldOverride(collectionGroup, fieldPath) {
  return fieldOverrides.find(
    (override) => override.collectionGroup === collectionGroup && override.fieldPath === fieldPath,
  );
}

/** Returns the field lists of the collection's composite indexes and of the single-field indexes of `fieldPath`. */
function listIndexes(collectionGroup, fieldPath) {
  const compositeIndexes = indexes.filter((index) => index.collectionGroup === collectionGroup);
  const singleFieldIndexes = findFieldOverride(collectionGroup, fieldPath)?.indexes ?? AUTOMATIC_INDEXES;
  return [
    ...compositeIndexes.map(({ fields }) => fields),
    ...singleFieldIndexes.map(({ order }) => [{ fieldPath, order }]),
  ];
}

it.each([...readSourceQueries(), ...FUNCTION_QUERIES])(
  'has an index for the $collectionGroup query in $fileName',
  ({ collectionGroup, fields }) => {
    expect(listIndexes(collectionGroup, fields[0].fieldPath)).toContainEqual(fields);
  },
);

it.each(['acks', 'chunks', 'commands', 'frames', 'wrongCodes'])(
  'has a TTL policy for %s',
  (collectionGroup) => {
    expect(findFieldOverride(collectionGroup, 'expiresAt').ttl).toBe(true);
  },
);

it('exempts the image data of chunks from indexing', () => {
  expect(findFieldOverride('chunks', 'jpegBase64').indexes).toEqual([]);
});
