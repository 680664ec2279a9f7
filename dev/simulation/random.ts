import { createHash } from 'node:crypto';

export interface Random {
  /** Returns an integer from 0 to limit - 1. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly [Item, ...Item[]]): Item;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

export function createRandom(seed: number): Random {
  let callCount = 0;
  const getInteger = (limit: number): number =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() % limit;
  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(items.length)],
  };
}
