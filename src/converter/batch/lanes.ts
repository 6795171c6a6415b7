import type { EngineLimits } from '../model/ports';
import { sum } from '../../utils/numbers';

/**
 * Starts the items in order, as many at once as the engine's lanes and memory allow. One that needs all the memory runs
 * alone. `work` must not reject.
 */
export async function mapSideBySide<Item, Result>(
  items: Item[],
  { sideBySide = 1, memoryBytes }: EngineLimits,
  work: (item: Item) => Promise<Result>,
  memoryFor: (item: Item) => number = () => 0,
): Promise<Result[]> {
  const running = new Map<Promise<Result>, number>();
  const hasRoomFor = (bytes: number): boolean =>
    running.size === 0 || (running.size < sideBySide && sum([...running.values(), bytes]) <= memoryBytes);

  const results: Promise<Result>[] = [];
  for (const item of items) {
    const bytes = memoryFor(item);
    while (!hasRoomFor(bytes)) await Promise.race([...running.keys()]);
    const result: Promise<Result> = work(item).finally(() => running.delete(result));
    running.set(result, bytes);
    results.push(result);
  }
  return Promise.all(results);
}
