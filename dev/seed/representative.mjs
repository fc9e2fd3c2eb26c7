import { acceptAndPublish, createDraft, submitDraft } from '../support/applicationSteps.mjs';
import { createProduct, getProfileFields } from './content/circles.mjs';
import { GENRES, GOODS } from './content/genres.mjs';
import { createUploader } from './uploader.mjs';

const GENRE = 'イラスト';
const { publication } = GENRES[GENRE];

const CIRCLE = {
  name: '星屑ランプ',
  nameParts: ['星屑', 'ランプ'],
  nameKana: 'ほしくずらんぷ',
  repName: 'やまだ灯',
  repNameKana: 'やまだあかり',
  genre: GENRE,
  motifName: 'lantern',
  bio: '眠る前の町と、そこにともる灯りを描いています。新刊は描きおろし十二点を収めたフルカラーの画集です。',
  links: ['https://example.com/hoshikuzu-lamp', 'https://shop.example.com/hoshikuzu'],
  products: [
    createProduct('lantern', { ...publication, title: '夜灯り画集' }),
    createProduct('planet', {
      ...publication,
      title: '星図ノート',
      layoutIndex: 1,
      priceYen: 800,
      soldOut: true,
    }),
    createProduct('moon', GOODS[0]),
    createProduct('owl', GOODS[1]),
  ],
};

const EARLIER_WORKS = [
  createProduct('jellyfish', { ...publication, title: '真夜中の水族館', layoutIndex: 2 }),
  createProduct('fox', { ...publication, title: 'きつねの帰り道' }),
];

/** Resolves to the ID of the newest book's sample. */
async function seedArtworks(api, uploader) {
  const [newBook, previousBook] = CIRCLE.products;
  for (const work of [...EARLIER_WORKS, previousBook]) {
    await api.post('/me/artworks', await uploader.uploadSample(CIRCLE, work));
  }
  await api.post('/me/artworks', await uploader.uploadProductSheet(CIRCLE));
  return (await api.post('/me/artworks', await uploader.uploadSample(CIRCLE, newBook))).id;
}

/** Gives the test representative a circle, artworks and five applications. Resolves to the circle's ID. */
export async function seedRepresentative({ representative: { api }, organizer, eventIds }) {
  const uploader = createUploader(api);
  const circle = await api.put('/me/circle', {
    ...getProfileFields(CIRCLE),
    iconUrl: await uploader.uploadIcon(CIRCLE),
  });
  const sampleArtworkId = await seedArtworks(api, uploader);

  async function submitApplication(eventId, spaceType) {
    const cutUrl = await uploader.uploadCut(CIRCLE, eventId);
    const application = await createDraft(api, eventId, { spaceType, cutUrl, genre: CIRCLE.genre });
    await submitDraft(api, application);
    return application;
  }

  async function publishApplication(application, spaceCode) {
    await acceptAndPublish(organizer.api, application, spaceCode);
    const { participations } = await api.get(`/applications/${application.id}`);
    await api.put(`/participations/${participations[0].id}/products`, {
      products: await uploader.uploadProducts(CIRCLE, sampleArtworkId),
    });
  }

  await publishApplication(await submitApplication(eventIds.winter, 'single'), 'Main B-03a');
  await publishApplication(await submitApplication(eventIds.spring, 'double'), 'East A-01ab');
  const cancelledApplication = await submitApplication(eventIds.summer, 'double');
  await api.post(`/applications/${cancelledApplication.id}/cancel`);
  await createDraft(api, eventIds.summer, {});
  await submitApplication(eventIds.autumn, 'single');
  return circle.id;
}
