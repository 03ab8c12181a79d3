import { deserialize, serialize } from 'node:v8';

const BATCH_SIZE = 2000;

/** An append-only list that keeps its items in off-heap buffers, which take a fraction of the memory. */
export class SerializedList<Item> implements Iterable<Item> {
  private readonly fullBatches: Buffer[] = [];
  private openBatch: Item[] = [];

  push(item: Item) {
    this.openBatch.push(item);
    if (this.openBatch.length < BATCH_SIZE) return;
    this.fullBatches.push(serialize(this.openBatch));
    this.openBatch = [];
  }

  *[Symbol.iterator]() {
    for (const batch of this.fullBatches) yield* deserialize(batch) as Item[];
    yield* this.openBatch;
  }
}
