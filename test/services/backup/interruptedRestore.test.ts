import { isDeepStrictEqual } from 'node:util';
import { createServices } from '@/services/createServices';
import {
  createFilledJournal,
  getExpectedState,
  loadBackupDocument,
  readFixture,
  readJournalState,
  restoreContent,
} from '@/test/support/backups';

const BACKUP_BYTES = readFixture('backup-v1.json');
const RESTORED_STATE = getExpectedState(loadBackupDocument());

const rejectOperation = () => Promise.reject(new Error('injected failure'));

/** Routes each method call of `target`, and of its file handles, through `intercept`. */
function interceptCalls(target, intercept) {
  return new Proxy(target, {
    get(_, name) {
      if (typeof target[name] !== 'function') return target[name];
      return async (...callArguments) => {
        const result = await intercept(() => target[name](...callArguments));
        return result?.close ? interceptCalls(result, intercept) : result;
      };
    },
  });
}

/** Restores through `intercept(runOperation, index)`. */
async function restoreWithInterceptor({ adapters }, intercept) {
  let operationCount = 0;
  let isRestoring = false;
  const interceptAdapter = adapter =>
    interceptCalls(adapter, runOperation =>
      isRestoring ? intercept(runOperation, operationCount++) : runOperation()
    );
  const services = await createServices({
    ...adapters,
    fileSystem: interceptAdapter(adapters.fileSystem),
    keyValueStorage: interceptAdapter(adapters.keyValueStorage),
    openSqlConnection: async () => interceptAdapter(adapters.connection),
  });

  isRestoring = true;
  const [{ status }] = await Promise.allSettled([
    restoreContent({ services, adapters }, BACKUP_BYTES),
  ]);
  return { status, operationCount };
}

/** Does what a relaunch does. SQLite discards an open transaction at exit. */
async function restartApp({ adapters }) {
  const { connection } = adapters;
  if (await connection.isInTransaction())
    await connection.executeScript('ROLLBACK');
  const services = await createServices(adapters);
  await services.photoStorage.reconcileStorage();
}

/** Returns each distinct "status: state" from failing at each operation in turn. */
async function collectOutcomes(createInterceptor) {
  const { operationCount } = await restoreWithInterceptor(
    await createFilledJournal(),
    runOperation => runOperation()
  );

  const outcomes = new Set();
  for (let failureIndex = 0; failureIndex < operationCount; failureIndex += 1) {
    const journal = await createFilledJournal();
    const initialState = await readJournalState(journal);
    const { status } = await restoreWithInterceptor(
      journal,
      createInterceptor(failureIndex)
    );
    await restartApp(journal);

    const state = await readJournalState(journal);
    if (isDeepStrictEqual(state, initialState)) outcomes.add(`${status}: old`);
    else if (isDeepStrictEqual(state, RESTORED_STATE))
      outcomes.add(`${status}: new`);
    else outcomes.add(`${status}: mixed after operation ${failureIndex}`);
  }
  return [...outcomes];
}

it('reports the true result when any one operation fails', async () => {
  const outcomes = await collectOutcomes(
    failureIndex => (runOperation, index) =>
      index === failureIndex ? rejectOperation() : runOperation()
  );

  expect(outcomes).toEqual(['rejected: old', 'fulfilled: new']);
});

it('keeps one whole journal when the process is killed before any operation', async () => {
  const outcomes = await collectOutcomes(
    failureIndex => (runOperation, index) =>
      index >= failureIndex ? rejectOperation() : runOperation()
  );

  expect(outcomes).toEqual(['rejected: old', 'fulfilled: new']);
});

it('keeps one whole journal when the recovery from a failure also fails', async () => {
  const outcomes = await collectOutcomes(
    failureIndex => (runOperation, index) =>
      [failureIndex, failureIndex + 1].includes(index)
        ? rejectOperation()
        : runOperation()
  );

  expect(outcomes).toEqual(['rejected: old', 'fulfilled: new']);
});

it('keeps one whole journal when any operation fails after taking effect', async () => {
  const outcomes = await collectOutcomes(
    failureIndex => (runOperation, index) =>
      index === failureIndex
        ? runOperation().then(rejectOperation)
        : runOperation()
  );

  expect(outcomes).toEqual([
    'rejected: old',
    'rejected: new',
    'fulfilled: new',
  ]);
});
