/**
 * Returns a function that writes one item. Items that arrive during a write form the next batch, so
 * an idle writer adds no delay and a busy one shares each commit. The promise of an item settles
 * with the write of its batch.
 */
export function createBatchWriter<Item>(
  writeBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  let pendingItems: Item[] = [];
  let lastWrite = Promise.resolve();

  function writePendingItems(): Promise<void> {
    const items = pendingItems;
    pendingItems = [];
    return writeBatch(items);
  }

  return (item) => {
    const isFirstOfBatch = pendingItems.length === 0;
    pendingItems.push(item);
    if (isFirstOfBatch) lastWrite = lastWrite.then(writePendingItems, writePendingItems);
    return lastWrite;
  };
}
