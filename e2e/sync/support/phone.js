import { createDatabases } from '../../../mobile/src/database/schema';
import { createChecklistStore } from '../../../mobile/src/services/sync/checklistStore';
import { createServerClock } from '../../../mobile/src/services/sync/serverClock';
import { createSyncEngine } from '../../../mobile/src/services/sync/syncEngine';
import { planCheck, planCheckUpdate } from '../../../mobile/src/utils/checklist/changes';
import { listCheckedChecks } from '../../../mobile/src/utils/checklist/checklist';
import { createTestSqlite } from '../../../mobile/test/sqlite';
import { createApi, eventId, sendRequest } from './server';

export const YEAR_MS = 365 * 24 * 3_600_000;
/** Longer than any test, so that a phone syncs only when the test calls `syncEvent`. */
const RETRY_DELAY_MS = 3_600_000;

/** The app's storage and sync code, with a clock and a network that the test controls. */
export class Phone {
  clockErrorMs = 0;
  httpAdapter = sendRequest;
  sqlite = createTestSqlite();

  constructor(account) {
    this.restartApp(account);
  }

  /** Discards everything but the SQLite files. */
  restartApp(account = this.account) {
    this.engine?.stopSync();
    const { userDatabase } = createDatabases(this.sqlite);
    const clock = createServerClock(userDatabase, () => Date.now() + this.clockErrorMs);
    const api = createApi(account.token, (config) => this.httpAdapter(config));
    this.account = account;
    this.store = createChecklistStore({ userDatabase, userId: account.user.id, clock });
    this.engine = createSyncEngine({ api, store: this.store, clock, getRetryDelay: () => RETRY_DELAY_MS });
  }

  async uninstallApp() {
    this.engine.stopSync();
    await this.sqlite.deleteDatabase('user.db');
  }

  /** Sends the next `PUT /checks` through `httpAdapter`. */
  interceptNextPut(httpAdapter) {
    this.httpAdapter = (config) => {
      if (config.method !== 'put') return sendRequest(config);
      this.httpAdapter = sendRequest;
      return httpAdapter(config);
    };
  }

  syncEvent() {
    return this.engine.syncEvent(eventId);
  }

  applyAction(planChanges) {
    return this.store.applyAction(eventId, planChanges);
  }

  checkCircle(participationId, colorLabel) {
    return this.applyAction((records) => planCheck(records, participationId, { colorLabel }));
  }

  updateCheck(participationId, fields) {
    return this.applyAction((records) => planCheckUpdate(records, participationId, fields));
  }

  getChecklist() {
    return this.store.getChecklist(eventId);
  }

  async listChecks() {
    return listCheckedChecks((await this.store.getView(eventId)).checksById);
  }

  async listItems() {
    return (await this.store.getView(eventId)).items;
  }
}
