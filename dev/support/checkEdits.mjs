/** Sends `edits` and rejects if any is refused, which `PUT /checks` reports with status 200. */
export async function saveCheckEdits(api, edits) {
  const { rejections } = await api.put('/checks', { edits });
  if (rejections.length > 0) throw new Error(`PUT /checks rejected edits: ${JSON.stringify(rejections)}`);
}
