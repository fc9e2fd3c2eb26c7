import {
  planCheck,
  planItemAddition,
  planItemUpdate,
  planReorder,
} from '../../mobile/src/utils/checklist/changes';
import { clearRejections } from '../../mobile/src/utils/checklist/editQueue';
import { Phone, YEAR_MS } from './support/phone';
import {
  createAccount,
  createApi,
  dropResponse,
  eventId,
  fetchServerRecords,
  participationIds,
  sendRequest,
} from './support/server';

const [firstId, secondId, thirdId] = participationIds;
/** Far more than the error of a clock offset on a busy machine, and less than the server's 60 s limit. */
const CLOCK_ADVANCE_MS = 30_000;

let account;
let phone1;
let phone2;

beforeEach(async () => {
  account = await createAccount();
  phone1 = new Phone(account);
  phone2 = new Phone(account);
});

afterEach(() => Promise.all([phone1.uninstallApp(), phone2.uninstallApp()]));

async function syncPhones(...phones) {
  for (const phone of phones) {
    const { error } = await phone.syncEvent();
    if (error) throw error;
  }
}

async function createSyncedChecks(ids) {
  await phone1.applyAction((records) => ids.flatMap((id) => planCheck(records, id)));
  await syncPhones(phone1, phone2);
}

async function fetchServerChecks() {
  return (await fetchServerRecords(account)).checks;
}

describe('two phones', () => {
  test.each([1, 2])(
    'a memo and a later reorder both survive when phone %i syncs first',
    async (phoneNumber) => {
      await createSyncedChecks([firstId, secondId]);
      await phone1.updateCheck(firstId, { memo: 'New book' });
      phone2.clockErrorMs += CLOCK_ADVANCE_MS;
      await phone2.applyAction((records) => planReorder(records, [secondId, firstId]));

      const [first, second] = phoneNumber === 1 ? [phone1, phone2] : [phone2, phone1];
      await syncPhones(first, second, first);

      expect(await first.listChecks()).toMatchObject([
        { participationId: secondId, sortOrder: 10 },
        { participationId: firstId, sortOrder: 20, memo: 'New book' },
      ]);
    },
  );

  test('a later offline check keeps the memo of the first', async () => {
    await phone1.checkCircle(firstId);
    await phone1.updateCheck(firstId, { memo: 'New book' });
    phone2.clockErrorMs += CLOCK_ADVANCE_MS;
    await phone2.checkCircle(firstId);

    await syncPhones(phone1, phone2);

    expect(await phone2.listChecks()).toMatchObject([{ memo: 'New book' }]);
  });

  test('checking red and then blue gives one blue check', async () => {
    await phone1.checkCircle(firstId, 'red');
    phone2.clockErrorMs += CLOCK_ADVANCE_MS;
    await phone2.checkCircle(firstId, 'blue');

    await syncPhones(phone2, phone1);

    expect(await phone1.listChecks()).toMatchObject([{ colorLabel: 'blue' }]);
  });

  describe('a memo written after the other phone unchecked the circle', () => {
    beforeEach(async () => {
      await createSyncedChecks([firstId]);
      await phone1.updateCheck(firstId, { checked: false });
      phone2.clockErrorMs += CLOCK_ADVANCE_MS;
      await phone2.updateCheck(firstId, { memo: 'From phone 2' });
      await syncPhones(phone1, phone2, phone1);
    });

    test('leaves the circle unchecked', async () => {
      expect(await phone2.listChecks()).toEqual([]);
    });

    test('shows when the circle is checked again', async () => {
      await phone1.checkCircle(firstId);

      expect(await phone1.listChecks()).toMatchObject([{ memo: 'From phone 2' }]);
    });
  });

  test('edits to different fields of a shopping item both survive', async () => {
    const itemId = crypto.randomUUID();
    await phone1.applyAction((records) =>
      planItemAddition(records, itemId, { participationId: firstId, title: 'Zine', priceYen: 500 }),
    );
    await syncPhones(phone1, phone2);
    await phone1.applyAction((records) => planItemUpdate(records, itemId, { quantity: 2 }));
    await phone2.applyAction((records) => planItemUpdate(records, itemId, { status: 'bought' }));

    await syncPhones(phone1, phone2);

    expect(await phone2.listItems()).toMatchObject([
      { title: 'Zine', priceYen: 500, quantity: 2, status: 'bought' },
    ]);
  });
});

describe('a wrong clock', () => {
  test('is corrected by the stored offset, after a restart too', async () => {
    phone1.clockErrorMs = YEAR_MS;
    await createSyncedChecks([firstId]);
    phone1.restartApp();
    await phone1.updateCheck(firstId, { memo: 'old' });
    phone2.clockErrorMs += CLOCK_ADVANCE_MS;
    await phone2.updateCheck(firstId, { memo: 'new' });

    await syncPhones(phone2, phone1);

    expect(await phone1.listChecks()).toMatchObject([{ memo: 'new' }]);
  });

  describe('that jumps a year ahead', () => {
    beforeEach(async () => {
      await createSyncedChecks([firstId]);
      phone1.clockErrorMs = YEAR_MS;
      await phone1.updateCheck(firstId, { memo: 'old' });
      await syncPhones(phone1);
    });

    test('does not block its own edit', async () => {
      expect(await fetchServerChecks()).toMatchObject([{ memo: 'old' }]);
      expect((await phone1.getChecklist()).queue).toEqual([]);
    });

    test("does not block another phone's later edit", async () => {
      phone2.clockErrorMs += CLOCK_ADVANCE_MS;
      await phone2.updateCheck(firstId, { memo: 'new' });

      await syncPhones(phone2);

      expect(await fetchServerChecks()).toMatchObject([{ memo: 'new' }]);
    });
  });
});

describe('an unreliable network', () => {
  beforeEach(() => createSyncedChecks([firstId]));

  test('a delayed duplicate does not overwrite a later memo', async () => {
    const recordRequest = jest.fn(sendRequest);
    phone1.interceptNextPut(recordRequest);
    await phone1.updateCheck(firstId, { memo: 'a' });
    await syncPhones(phone1);
    await phone1.updateCheck(firstId, { memo: 'b' });
    await syncPhones(phone1);

    await sendRequest(...recordRequest.mock.lastCall);

    expect(await fetchServerChecks()).toMatchObject([{ memo: 'b' }]);
  });

  test('the retry after a lost response does not overwrite a later memo', async () => {
    phone1.clockErrorMs = 2000;
    await phone1.updateCheck(firstId, { memo: 'a' });
    phone1.interceptNextPut(dropResponse);
    await phone1.syncEvent();
    await syncPhones(phone2);
    await phone2.updateCheck(firstId, { memo: 'b' });

    await syncPhones(phone2, phone1);

    expect(await phone1.listChecks()).toMatchObject([{ memo: 'b' }]);
  });

  test('a memo written while a response is delayed reaches screen and server', async () => {
    phone1.interceptNextPut(async (config) => {
      const response = await sendRequest(config);
      await phone1.updateCheck(firstId, { memo: 'b' });
      return response;
    });
    await phone1.updateCheck(firstId, { memo: 'a' });

    await syncPhones(phone1);

    expect(await phone1.listChecks()).toMatchObject([{ memo: 'b' }]);
    expect(await fetchServerChecks()).toMatchObject([{ memo: 'b' }]);
  });
});

describe('invalid edits', () => {
  test('are rejected one by one, and the valid edit of their batch applies', async () => {
    await createSyncedChecks([firstId, secondId, thirdId]);
    await phone1.updateCheck(firstId, { memo: 'a\0b' });
    await phone1.updateCheck(thirdId, { sortOrder: 2_147_483_648 });
    await phone1.updateCheck(secondId, { memo: '𠮷'.repeat(200) });

    await syncPhones(phone1);

    const syncError = expect.any(String);
    expect(await phone1.listChecks()).toMatchObject([{ syncError }, { syncError: null }, { syncError }]);
    expect(await fetchServerChecks()).toMatchObject([
      { memo: '' },
      { memo: '𠮷'.repeat(200) },
      { sortOrder: 10 },
    ]);
  });
});

describe('two new checks when the server holds 999', () => {
  const [phone2CheckId, acceptedId, rejectedId] = participationIds.slice(998);

  beforeEach(async () => {
    await createSyncedChecks(participationIds.slice(0, 998));
    await phone2.checkCircle(phone2CheckId);
    await phone1.checkCircle(acceptedId);
    await phone1.checkCircle(rejectedId);
    await phone1.updateCheck(firstId, { memo: 'New book' });
    await syncPhones(phone2, phone1);
  });

  async function listUnsyncedIds() {
    return (await phone1.listChecks())
      .filter((check) => check.syncError)
      .map((check) => check.participationId);
  }

  test('the first is saved as check 1,000', async () => {
    const serverChecks = await fetchServerChecks();

    expect(serverChecks).toHaveLength(1000);
    expect(serverChecks).toContainEqual(
      expect.objectContaining({ participationId: acceptedId, checked: true }),
    );
  });

  test('a memo in the same sync is saved', async () => {
    expect(await fetchServerChecks()).toContainEqual(
      expect.objectContaining({ participationId: firstId, memo: 'New book' }),
    );
  });

  test('only the second is "Not synced"', async () => {
    expect(await listUnsyncedIds()).toEqual([rejectedId]);
  });

  test('Retry saves the second after another check is removed', async () => {
    await phone1.updateCheck(secondId, { checked: false });
    await syncPhones(phone1);

    await phone1.store.updateChecklist(eventId, (checklist) => clearRejections(checklist, rejectedId));
    await syncPhones(phone1);

    expect(await fetchServerChecks()).toContainEqual(
      expect.objectContaining({ participationId: rejectedId, checked: true }),
    );
    expect(await listUnsyncedIds()).toEqual([]);
  });
});

describe('five queued edits after a 401', () => {
  let otherAccount;

  beforeEach(async () => {
    for (const participationId of participationIds.slice(0, 5)) await phone1.checkCircle(participationId);
    await createApi(account.token).post('/auth/logout');
    await phone1.syncEvent();
    otherAccount = await createAccount();
    phone1.restartApp(otherAccount);
    await syncPhones(phone1);
  });

  test('are neither shown to nor sent by another user', async () => {
    expect(await phone1.listChecks()).toEqual([]);
    expect((await fetchServerRecords(otherAccount)).checks).toEqual([]);
  });

  test('sync when their owner returns', async () => {
    ({ data: account } = await createApi().post('/auth/login', account.credentials));
    phone1.restartApp(account);

    await syncPhones(phone1);

    expect(await fetchServerChecks()).toHaveLength(5);
  });
});
