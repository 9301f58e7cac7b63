const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

/** Keeps the items whose title has every word of `query`, whatever its case and accents. */
export function filterByTitle<Item extends { title: string }>(
  items: Item[],
  query: string
): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const title = normalizeSearchText(item.title);
    return words.every((word) => title.includes(word));
  });
}
