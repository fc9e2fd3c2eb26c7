/** Posts messages on the test representative's circle, and leaves a report and a deletion request for the back office. */
export async function seedMessages({ representative, attendee, applicants, circleId }) {
  const postMessage = (author, body) => author.api.post(`/circles/${circleId}/messages`, { body });
  const postReply = (message, body) => representative.api.post(`/messages/${message.id}/reply`, { body });

  const request = await postMessage(
    applicants[0],
    '前回の画集、何度も読み返しています。新刊を一冊お取り置きできますか？',
  );
  await postReply(request, 'ありがとうございます！14時までお取り置きしておきますね。');
  const question = await postMessage(attendee, 'I love the new cover. Will you bring the postcards again?');
  await postReply(question, 'Thank you! Yes, with two new designs.');
  await postMessage(applicants[1], '当日ごあいさつに伺います。楽しみにしています。');

  const spam = await postMessage(
    applicants.at(-1),
    'Cheap printing, this week only! Order at example.com/print',
  );
  await attendee.api.post('/reports', {
    targetType: 'message',
    targetId: spam.id,
    reason: 'spam',
    details: 'An advertisement that has nothing to do with this circle.',
  });
  await applicants.at(-2).api.post('/deletion-requests');
}
