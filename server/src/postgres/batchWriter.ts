interface PendingWrite<Item> {
  item: Item;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/**
 * Returns a function that writes one item. While maxConcurrency batches are being written, new items
 * collect into the next one, so an idle writer adds no delay and a busy one shares each commit.
 * The promise of an item settles with the write of its batch.
 */
export function createBatchWriter<Item>(
  maxConcurrency: number,
  writeBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  const pendingWrites: PendingWrite<Item>[] = [];
  let workerCount = 0;

  async function drainPendingWrites(): Promise<void> {
    workerCount += 1;
    while (pendingWrites.length > 0) {
      const batch = pendingWrites.splice(0);
      try {
        await writeBatch(batch.map(({ item }) => item));
        batch.forEach(({ resolve }) => resolve());
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    workerCount -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      pendingWrites.push({ item, resolve, reject });
      if (workerCount < maxConcurrency) void drainPendingWrites();
    });
}
