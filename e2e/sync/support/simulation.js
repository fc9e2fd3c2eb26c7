import { COLOR_LABELS } from '@meguri/common/colors';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import {
  planCheck,
  planCheckUpdate,
  planItemAddition,
  planItemUpdate,
  planReorder,
} from '../../../mobile/src/utils/checklist/changes';
import { FAULTS, FaultyNetwork } from './faultyNetwork';
import { YEAR_MS } from './phone';
import { participationIds } from './server';

const STEP_COUNT = 150;
/** Few circles, so that the phones often edit the same field. */
const SHARED_PARTICIPATION_IDS = participationIds.slice(0, 4);
const CLOCK_ERRORS_MS = [0, 2000, 25_000, -20_000, 300_000, -300_000, YEAR_MS, -YEAR_MS];

const participationId = fc.constantFrom(...SHARED_PARTICIPATION_IDS);
const colorLabel = fc.constantFrom(...COLOR_LABELS);
const checkFieldsArbitrary = fc.oneof(
  fc.record({ memo: fc.uuid() }),
  fc.record({ colorLabel }),
  fc.record({ visited: fc.boolean() }),
  fc.constant({ checked: false }),
);
const itemFieldsArbitrary = fc.oneof(
  fc.record({ quantity: fc.integer({ min: 1, max: 99 }) }),
  fc.record({ status: fc.constantFrom('planned', 'bought', 'missed') }),
  fc.record({ deleted: fc.boolean() }),
);

function defineStep(type, weight, parameters) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), phoneIndex: fc.nat(2), ...parameters }) };
}

const stepArbitrary = fc.oneof(
  defineStep('check', 3, { participationId, colorLabel }),
  defineStep('updateCheck', 6, { participationId, fields: checkFieldsArbitrary }),
  defineStep('reorder', 2, { order: fc.shuffledSubarray(SHARED_PARTICIPATION_IDS) }),
  defineStep('addItem', 1, { participationId }),
  defineStep('updateItem', 2, { itemIndex: fc.nat(1), fields: itemFieldsArbitrary }),
  defineStep('sync', 5),
  defineStep('restart', 1),
  defineStep('setClock', 1, { clockErrorMs: fc.constantFrom(...CLOCK_ERRORS_MS) }),
  defineStep('transmit', 10, { packetIndex: fc.nat(), fault: fc.constant('none') }),
  defineStep('transmit', 10, { packetIndex: fc.nat(), fault: fc.constantFrom(...FAULTS) }),
);

function planUserAction(records, step) {
  switch (step.type) {
    case 'check':
      return planCheck(records, step.participationId, { colorLabel: step.colorLabel });
    case 'updateCheck':
      return planCheckUpdate(records, step.participationId, step.fields);
    case 'reorder':
      return planReorder(records, step.order);
    case 'addItem':
      return planItemAddition(records, randomUUID(), {
        participationId: step.participationId,
        title: 'Zine',
        priceYen: 500,
      });
    default:
      return planItemUpdate(records, Object.keys(records.items)[step.itemIndex], step.fields);
  }
}

/**
 * Runs the random steps of `seed` on `phones`, then syncs each twice over a working network.
 * @returns The changes that the users made and the edits that the server accepted, each with its `phoneIndex`.
 */
export async function runSimulation(phones, seed) {
  const network = new FaultyNetwork();
  const userChanges = [];
  phones.forEach((phone, phoneIndex) => {
    phone.httpAdapter = network.createHttpAdapter(phoneIndex);
  });

  function planLoggedAction(records, step) {
    const changes = planUserAction(records, step);
    userChanges.push(
      ...changes.map(({ fields, ...target }) => ({ ...target, ...fields, phoneIndex: step.phoneIndex })),
    );
    return changes;
  }

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    const phone = phones[step.phoneIndex];
    if (step.type === 'sync') phone.syncEvent();
    else if (step.type === 'restart') phone.restartApp();
    else if (step.type === 'setClock') phone.clockErrorMs = step.clockErrorMs;
    else if (step.type === 'transmit') await network.transmitPacket(step.packetIndex, step.fault);
    else await phone.applyAction((records) => planLoggedAction(records, step));
  }

  for (const phone of [...phones, ...phones]) {
    phone.syncEvent();
    await network.transmitAllPackets();
  }
  return { userChanges, acceptedEdits: network.acceptedEdits };
}
