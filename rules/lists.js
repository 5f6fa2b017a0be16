/** Map.groupBy, which Node 20 and Hermes lack. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const indexById = items => new Map(items.map(item => [item.id, item]));

export const distinct = items => [...new Set(items)];

/** Cuts a list into runs, in which each item `follows(previous, item)` the one before it. */
export function runsOf(items, follows) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && follows(items[index - 1], item)) runs.at(-1).push(item);
    else runs.push([item]);
  });
  return runs;
}
