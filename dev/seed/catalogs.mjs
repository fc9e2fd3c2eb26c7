import pLimit from 'p-limit';
import { createRandom } from '../art/random.mjs';
import { importEvent } from '../support/eventImport.mjs';
import { createHall } from './layouts.mjs';

const CONCURRENT_CIRCLE_COUNT = 6;
const DOUBLE_SPACE_PROBABILITY = 0.3;
const VACANCY_PROBABILITY = 0.04;
/** A product sheet is large and belongs to one circle, so only the first circles of an event have one. */
const PRODUCT_SHEET_COUNT = 12;

/** Lists the `day`, `hall` and `space_code` columns of circles.csv. Wall circles take a whole table. */
function listPlacements({ season, days, halls, reservedTables }, layout) {
  const random = createRandom(season);
  const tables = layout.filter(
    ({ block, number, side }) => side === 'a' && !reservedTables.includes(`${block}-${number}`),
  );

  function listTablePlacements(day, { hall, block, number }) {
    const isDouble =
      halls.some(({ wallBlock }) => wallBlock === block) || random.getBoolean(DOUBLE_SPACE_PROBABILITY);
    return (isDouble ? ['ab'] : ['a', 'b']).map((sides) => ({
      day,
      hall,
      space_code: `${block}-${number}${sides}`,
    }));
  }
  return tables
    .flatMap((table) => days.flatMap((day) => listTablePlacements(day, table)))
    .filter(() => !random.getBoolean(VACANCY_PROBABILITY));
}

async function seedCircleContent({ api, uploader }, { eventId, circle, participation, hasProductSheet }) {
  const circlePath = `/admin/circles/${participation.circleId}`;
  const participationPath = `/admin/participations/${participation.id}`;
  await api.put(`${participationPath}/cut`, { cutUrl: await uploader.uploadCut(circle, eventId) });
  await api.put(`${circlePath}/profile`, {
    bio: circle.bio,
    links: circle.links,
    iconUrl: await uploader.uploadIcon(circle),
  });
  if (hasProductSheet) await api.post(`${circlePath}/artworks`, await uploader.uploadProductSheet(circle));
  const sample = await api.post(
    `${circlePath}/artworks`,
    await uploader.uploadSample(circle, circle.products[0]),
  );
  await api.put(`${participationPath}/products`, {
    products: await uploader.uploadProducts(circle, sample.id),
  });
}

/** Imports one of DEMO_EVENTS and gives every circle its pictures, profile and products. Resolves to the event ID. */
export async function seedCatalog({ databaseUrl, api, uploader, generateCircles }, demoEvent) {
  const halls = demoEvent.halls.map(createHall);
  const layout = halls.flatMap((hall) => hall.layout);
  const placements = listPlacements(demoEvent, layout);
  const circles = generateCircles(placements.length, demoEvent.fields.genres);
  const eventId = await importEvent(databaseUrl, {
    event: demoEvent.fields,
    layout,
    landmarks: halls.flatMap((hall) => hall.landmarks),
    circles: circles.map(({ name, nameKana, repName, repNameKana, genre }, index) => ({
      ...placements[index],
      name,
      name_kana: nameKana,
      rep_name: repName,
      rep_name_kana: repNameKana,
      genre,
    })),
  });
  await api.put(`/admin/events/${eventId}/banner`, {
    bannerUrl: await uploader.uploadBanner(demoEvent.season),
  });

  const catalog = await api.get(`/events/${eventId}/catalog`);
  const circleIdByName = new Map(catalog.circles.map(({ id, name }) => [name, id]));
  const participationByCircleId = new Map(
    catalog.participations.map((participation) => [participation.circleId, participation]),
  );
  await pLimit(CONCURRENT_CIRCLE_COUNT).map(circles, (circle, index) => {
    const participation = participationByCircleId.get(circleIdByName.get(circle.name));
    return seedCircleContent(
      { api, uploader },
      { eventId, circle, participation, hasProductSheet: index < PRODUCT_SHEET_COUNT },
    );
  });
  return eventId;
}
