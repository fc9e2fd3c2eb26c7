export const RAKUTEN_HEADER = '取引日,入出金(円),残高(円),入出金先内容';

/** Imports a deposit that quotes the application's reference, as an organizer. Resolves to its statement row. */
export async function importDeposit(api, { paymentRef }, amountYen) {
  const statement = `${RAKUTEN_HEADER}\n20270109,${amountYen},${amountYen},${paymentRef} ヤマダ アカリ`;
  const { rows } = await api.postFile('/admin/statements/import?fileName=statement.csv', statement);
  return rows[0];
}

/** Imports a deposit that goes to review, and matches it to `application`. */
export async function matchDeposit(api, application, amountYen) {
  const { id } = await importDeposit(api, application, amountYen);
  await api.post(`/admin/statement-rows/${id}/match`, { applicationId: application.id });
}
