import { expect, test as base } from './consoleFixtures.mjs';
import { createOrganizedEvent } from './organizer.mjs';

export { expect };

/** Each test starts on the Circles page of `event`, which has `DEFAULT_CIRCLES`, as its organizer. */
export const test = base.extend({
  event: [
    async ({ server, openConsole }, provide) => {
      const { event, organizer } = await createOrganizedEvent(server);
      await openConsole({ account: organizer, path: `/events/${event.id}/circles` });
      await provide(event);
    },
    { auto: true },
  ],
});

/** Resolves to the page of 星屑ランプ as attendees get it. */
export function fetchPublicDetail(server, event) {
  return server.api.get(`/circles/${event.findParticipation('星屑ランプ').circleId}?eventId=${event.id}`);
}
