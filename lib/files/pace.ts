/** Long work awaits this between its steps, saying how much is done, from 0 to 1. */
export type Pace = (done: number) => Promise<void>;

const LONGEST_STRETCH_MS = 50;

/** Lets the screen draw and answer touches now and then. Quick work is never interrupted. */
export function createPace(onProgress?: (done: number) => void): Pace {
  let resumedAt = Date.now();
  return async (done) => {
    if (Date.now() - resumedAt < LONGEST_STRETCH_MS) return;
    onProgress?.(done);
    await new Promise((resolve) => setTimeout(resolve, 0));
    resumedAt = Date.now();
  };
}

export async function mapAtPace<Item, Result>(
  items: Item[],
  pace: Pace,
  map: (item: Item, index: number) => Result | Promise<Result>,
) {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    await pace(index / items.length);
    results.push(await map(item, index));
  }
  return results;
}

/** For work measured in bytes: call the result with each amount as it is done. */
export function countingPace(pace: Pace, total: number) {
  let done = 0;
  return (amount: number) => {
    done += amount;
    return pace(done / total);
  };
}
