import { createCachingExecutor, MAX_CACHED_STATEMENT_COUNT } from './statementCache';

function setUpExecutor() {
  const getAllAsync = jest.fn().mockResolvedValue([]);
  const finalizeAsync = jest.fn();
  const prepareAsync = jest.fn().mockImplementation(async (sql: string) => ({
    executeForRawResultAsync: async () => ({ getAllAsync }),
    finalizeAsync: async () => finalizeAsync(sql),
  }));
  return { executeSql: createCachingExecutor({ prepareAsync }), prepareAsync, getAllAsync, finalizeAsync };
}

test('prepares a repeated statement once', async () => {
  const { executeSql, prepareAsync } = setUpExecutor();
  await executeSql('select ?', [1]);
  await executeSql('select ?', [2]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('finalises the least recently used statement when the cache is full', async () => {
  const { executeSql, finalizeAsync } = setUpExecutor();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++) await executeSql(`select ${index}`, []);
  await executeSql('select 0', []);
  await executeSql('select null', []);
  expect(finalizeAsync.mock.calls).toEqual([['select 1']]);
});

test('replaces a statement that has failed', async () => {
  const { executeSql, prepareAsync, getAllAsync, finalizeAsync } = setUpExecutor();
  await executeSql('commit', []);
  getAllAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect(executeSql('commit', [])).rejects.toThrow('disk is full');
  await executeSql('commit', []);
  expect(finalizeAsync).toHaveBeenCalledTimes(1);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});
