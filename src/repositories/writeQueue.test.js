import {createWriteQueue} from './writeQueue';

/** Storage whose transactions complete only when the test settles them. */
function createQueue() {
  jest.useFakeTimers();
  const transactions = [];
  const storage = {
    setMany: entries =>
      new Promise((resolve, reject) =>
        transactions.push({entries, resolve, reject}),
      ),
    removeMany: async () => {},
  };
  return {transactions, queue: createWriteQueue(storage, () => {})};
}

const getEntries = transactions => transactions.map(({entries}) => entries);

test('values queued together share one transaction', async () => {
  const {queue, transactions} = createQueue();

  queue.write('game', '1');
  queue.write('fouls', '2');
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntries(transactions)).toEqual([{game: '1', fouls: '2'}]);
});

test('a value queued during a transaction is written after it', async () => {
  const {queue, transactions} = createQueue();
  queue.write('game', 'old');
  await jest.advanceTimersByTimeAsync(0);

  queue.write('game', 'new');
  await jest.advanceTimersByTimeAsync(0);
  expect(transactions).toHaveLength(1);
  transactions[0].resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(getEntries(transactions)).toEqual([{game: 'old'}, {game: 'new'}]);
});

test('the retry of a failed write does not restore a removed key', async () => {
  const {queue, transactions} = createQueue();
  queue.write('game', '1');
  await jest.advanceTimersByTimeAsync(0);
  transactions[0].reject(new Error('SQLITE_FULL'));

  await queue.remove('game');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(transactions).toHaveLength(1);
});
