/** Work that can be left at each `yield`. A "picture" says that there is something new to draw. */
export type Steps<Result = void> = Generator<"pause" | "picture", Result, void>;

// In units of one link or grid cell. Pauses depend on these and never on the clock, so the
// result is the same however the work is sliced.
const COST_OF_A_VISIT = 16;
const COST_BETWEEN_PAUSES = 4096;

/** It may return how many links or cells it went through. */
type Visit<Item> = (item: Item) => number | void;

// Kept out of the generator, whose locals an interpreter reads more slowly.
function visitSome<Item>(items: ArrayLike<Item>, from: number, visit: Visit<Item>): number {
  let next = from;
  for (let cost = 0; cost < COST_BETWEEN_PAUSES && next < items.length; next++) {
    cost += COST_OF_A_VISIT + (visit(items[next]) ?? 0);
  }
  return next;
}

/** Visits each item, also those that are pushed meanwhile, and pauses now and then. */
export function* each<Item>(items: ArrayLike<Item>, visit: Visit<Item>): Steps {
  for (let next = 0; next < items.length; yield "pause") next = visitSome(items, next, visit);
}

/** As `filter`, with pauses. */
export function* select(
  nodes: ArrayLike<number>,
  isWanted: (node: number) => boolean,
): Steps<number[]> {
  const wanted: number[] = [];
  yield* each(nodes, (node) => {
    if (isWanted(node)) wanted.push(node);
  });
  return wanted;
}

/** At most `limit` items, evenly spread over the list. */
export function sampleOf(items: ArrayLike<number>, limit: number): number[] {
  const stride = Math.max(1, items.length / limit);
  const sample: number[] = [];
  for (let at = stride / 2; at < items.length; at += stride) sample.push(items[at | 0]);
  return sample;
}
