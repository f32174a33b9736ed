import { foldText } from '@protocol/text';

/** Keeps the items whose folded text contains every word of `query`, ignoring case and character width. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getFoldedText: (item: Item) => string,
): Item[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => getFoldedText(item).includes(word)));
}
