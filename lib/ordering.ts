const GAP = 1024;

export interface Placed {
  id: string;
  sortIndex: number;
}

type Placeable = Pick<Placed, "id"> & Partial<Placed>;

const precedes = (a: Placed, b: Placed): boolean =>
  a.sortIndex < b.sortIndex || (a.sortIndex === b.sortIndex && a.id < b.id);

/** The most items that are already in order among themselves. They need no write. */
function longestOrderedRun(items: Placeable[]): Placed[] {
  const runs: { last: Placed; items: Placed[] }[] = [];
  const longest = (candidates: typeof runs): Placed[] =>
    candidates.reduce<Placed[]>(
      (best, run) => (run.items.length > best.length ? run.items : best),
      [],
    );

  for (const { id, sortIndex } of items) {
    if (sortIndex === undefined) continue;
    const item = { id, sortIndex };
    const before = longest(runs.filter((run) => precedes(run.last, item)));
    runs.push({ last: item, items: [...before, item] });
  }
  return longest(runs);
}

/**
 * Gives each item a sortIndex that puts it where it stands in `items`, changing as few as it can,
 * so that a move on one device does not overwrite another device's edits to the other rows.
 */
export function placeInOrder<T extends Placeable>(items: T[]): (T & Placed)[] {
  const kept = new Map(longestOrderedRun(items).map(({ id, sortIndex }) => [id, sortIndex]));
  const placed: (T & Placed)[] = [];

  for (const [index, item] of items.entries()) {
    const distance = items.slice(index).findIndex(({ id }) => kept.has(id));
    const next = distance < 0 ? undefined : items[index + distance]?.sortIndex;
    const previous = placed.at(-1)?.sortIndex;
    const sortIndex = kept.get(item.id) ?? indexBetween(previous, next, distance);
    if (sortIndex === null) return items.map((each, at) => ({ ...each, sortIndex: at * GAP }));
    placed.push({ ...item, sortIndex });
  }
  return placed;
}

/** The first of `count` evenly spread indexes between two neighbours, or null if there is no room. */
function indexBetween(
  previous: number | undefined,
  next: number | undefined,
  count: number,
): number | null {
  if (next === undefined) return previous === undefined ? 0 : previous + GAP;
  if (previous === undefined) return next - count * GAP;
  const step = Math.floor((next - previous) / (count + 1));
  return step > 0 ? previous + step : null;
}

/** The list with one item moved. A place outside the list is the nearest end. */
export function moveItem<T>(items: T[], from: number, to: number): T[] {
  const moved = [...items];
  moved.splice(Math.max(0, to), 0, ...moved.splice(from, 1));
  return moved;
}
