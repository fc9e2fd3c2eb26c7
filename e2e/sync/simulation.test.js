import { runSql } from '../../dev/support/postgres.mjs';
import { EMPTY_CHECKLIST } from '../../mobile/src/utils/checklist/checklist';
import { applyPull } from '../../mobile/src/utils/checklist/syncRules';
import { groupBy } from '../../mobile/src/utils/groupBy';
import { Phone } from './support/phone';
import { createAccount, databaseUrl, fetchServerRecords } from './support/server';
import { runSimulation } from './support/simulation';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let account;
let phones;

// The seeds share one account, because sign-up is rate limited.
beforeAll(async () => {
  account = await createAccount();
});

beforeEach(async () => {
  await runSql(databaseUrl, 'DELETE FROM shopping_items WHERE user_id = $1', [account.user.id]);
  await runSql(databaseUrl, 'DELETE FROM checks WHERE user_id = $1', [account.user.id]);
  phones = [new Phone(account), new Phone(account), new Phone(account)];
});
afterEach(() => Promise.all(phones.map((phone) => phone.uninstallApp())));

/** Splits edits into one write per field. */
function listWrites(edits) {
  return edits.flatMap(({ phoneIndex, participationId, itemId, updatedAt, ...fields }) =>
    Object.entries(fields).map(([field, value]) => ({
      phoneIndex,
      path: itemId ? `items.${itemId}.${field}` : `checks.${participationId}.${field}`,
      timestamp: Date.parse(updatedAt),
      value,
    })),
  );
}

/** Lists the values that each phone wrote to each field. A reorder replaces queued ones, so only its last counts. */
function getValueHistories(writes) {
  const writesByKey = groupBy(writes, ({ phoneIndex, path }) => `phone ${phoneIndex}: ${path}`);
  const histories = Array.from(writesByKey, ([key, keyWrites]) => {
    const values = keyWrites.map((write) => write.value);
    return [key, key.endsWith('sortOrder') ? values.slice(-1) : values];
  });
  return Object.fromEntries(histories);
}

/** Sorts by timestamp, without duplicates. Of two phones' equal timestamps, the first to arrive wins and goes last. */
function sortByPrecedence(writes) {
  const uniqueWrites = new Map(writes.map((write) => [JSON.stringify(write), write]));
  return [...uniqueWrites.values()].reverse().sort((first, second) => first.timestamp - second.timestamp);
}

test.each(SEEDS)('three phones on a faulty network converge and lose no edit, seed %i', async (seed) => {
  const { userChanges, acceptedEdits } = await runSimulation(phones, seed);
  const acceptedWrites = sortByPrecedence(listWrites(acceptedEdits));
  const serverRecords = applyPull(EMPTY_CHECKLIST, await fetchServerRecords(account)).synced;

  expect(getValueHistories(acceptedWrites)).toEqual(getValueHistories(listWrites(userChanges)));
  for (const [path, writes] of groupBy(acceptedWrites, (write) => write.path)) {
    expect(serverRecords).toHaveProperty(path, writes.at(-1).value);
  }
  for (const phone of phones) {
    expect(await phone.getChecklist()).toEqual({ synced: serverRecords, queue: [], knownSpaceCodes: {} });
  }
});
