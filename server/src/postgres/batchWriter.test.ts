import { setImmediate as flushPromises } from 'node:timers/promises';

import { createBatchWriter } from './batchWriter';

function createManualWriter() {
  const batches: { items: string[]; resolve: () => void; reject: (error: Error) => void }[] = [];
  const writeItem = createBatchWriter<string>(
    1,
    (items) => new Promise((resolve, reject) => batches.push({ items, resolve, reject })),
  );
  return { batches, writeItem };
}

describe('createBatchWriter', () => {
  it('writes the items that arrive during a write as one batch', async () => {
    const { batches, writeItem } = createManualWriter();
    void writeItem('a');
    await flushPromises();

    void writeItem('b');
    void writeItem('c');
    batches[0]?.resolve();
    await flushPromises();

    expect(batches.map(({ items }) => items)).toEqual([['a'], ['b', 'c']]);
  });

  it('does not resolve an item with the batch before its own', async () => {
    const { batches, writeItem } = createManualWriter();
    const onWritten = jest.fn();
    void writeItem('a');
    await flushPromises();

    void writeItem('b').then(onWritten);
    batches[0]?.resolve();
    await flushPromises();

    expect(onWritten).not.toHaveBeenCalled();
  });

  it('rejects only the items of a failed batch', async () => {
    const { batches, writeItem } = createManualWriter();
    const firstWrite = writeItem('a');
    await flushPromises();
    const outcomes = Promise.allSettled([firstWrite, writeItem('b')]);

    batches[0]?.reject(new Error('write failed'));
    await flushPromises();
    batches[1]?.resolve();

    expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});
