import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import * as limits from '@protocol/limits';

const CONSTANT_PATTERN = /function ([A-Z0-9_]+)\(\) \{ return (\d+); \}/g;

describe.each(['firestore.rules', 'storage.rules'])('%s', (fileName) => {
  const rules = readFileSync(fileName, 'utf8');
  const constants = [...rules.matchAll(CONSTANT_PATTERN)].map(([, name, value]) => [name, Number(value)]);

  it.each(constants)('has the %s of protocol/limits.ts', (name, value) => {
    expect(value).toBe(limits[name]);
  });

  it('has no multi-digit number outside its constants', () => {
    const rulesWithoutConstants = rules.replace(CONSTANT_PATTERN, '');

    expect(rulesWithoutConstants).not.toMatch(/[ (]\d{2,}/);
  });
});

it('allows exactly the chunk indexes below MAX_CHUNK_COUNT', () => {
  const [, pattern] = readFileSync('firestore.rules', 'utf8').match(/chunkIndex\.matches\('(.+)'\)/);

  const allowedIndexes = range(1_000).filter((chunkIndex) =>
    new RegExp(`^(${pattern})$`).test(String(chunkIndex)),
  );

  expect(allowedIndexes).toEqual(range(limits.MAX_CHUNK_COUNT));
});
