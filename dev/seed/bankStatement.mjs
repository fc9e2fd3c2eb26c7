import { stringify } from 'csv-stringify/sync';
import { getDateInDays } from '../support/dates.mjs';

const RAKUTEN_HEADER = ['取引日', '入出金(円)', '残高(円)', '入出金先内容'];
const TRANSFER_FEE_YEN = 220;

/** Imports a statement with one deposit that confirms a payment and two that need the organizer's review. */
export async function seedBankStatement({ api }, eventId) {
  const { applications } = await api.get(`/admin/events/${eventId}/applications?status=submitted_unpaid`);
  const [exact, underpaid, unreferenced] = applications.filter(
    (application) => application.transferReportedAt,
  );
  const deposits = [
    { amountYen: exact.feeYen, payer: `${exact.paymentRef} サトウ ミサキ` },
    { amountYen: underpaid.feeYen - TRANSFER_FEE_YEN, payer: `${underpaid.paymentRef} スズキ ケンタ` },
    { amountYen: unreferenced.feeYen, payer: 'タナカ ユイ' },
  ];

  const rows = [RAKUTEN_HEADER];
  let balanceYen = 0;
  for (const { amountYen, payer } of deposits) {
    balanceYen += amountYen;
    rows.push([getDateInDays(0).replaceAll('-', ''), amountYen, balanceYen, payer]);
  }
  await api.postFile('/admin/statements/import?fileName=statement.csv', stringify(rows));
}
