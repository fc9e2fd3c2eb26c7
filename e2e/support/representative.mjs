import { acceptAndPublish, createDraft, submitDraft } from '../../dev/support/applicationSteps.mjs';
import { createImageFile } from './files.mjs';

export const OWN_CIRCLE = {
  name: '夜間飛行社',
  nameKana: 'やかんひこうしゃ',
  repName: '月島ゆう',
  repNameKana: 'つきしまゆう',
  genre: 'Manga',
};

export async function createRepresentative(server, circleFields) {
  const account = await server.signUp();
  await account.api.put('/me/circle', { ...OWN_CIRCLE, ...circleFields });
  return account;
}

export async function createSubmittedApplication({ api }, event, fields) {
  const { buffer } = await createImageFile({ width: event.cutWidth, height: event.cutHeight });
  const cutUrl = await api.uploadMedia(buffer, { purpose: 'cut', eventId: event.id });
  const application = await createDraft(api, event.id, { cutUrl, genre: event.genres[0], ...fields });
  await submitDraft(api, application);
  return application;
}

/** Confirms the payment, accepts, and publishes the space East A-02a. Resolves to the participations. */
export async function publishApplication(server, application) {
  const { api } = await server.createAdministrator();
  await acceptAndPublish(api, application, 'East A-02a');
  return (await api.get(`/admin/applications/${application.id}`)).participations;
}

export async function createArtwork({ api }, title) {
  const imageUrl = await api.uploadMedia((await createImageFile()).buffer, { purpose: 'artwork' });
  return api.post('/me/artworks', { title, imageUrls: [imageUrl] });
}

/** Each of `products` needs only a `title`. */
export function saveProducts({ api }, participation, products) {
  return api.put(`/participations/${participation.id}/products`, {
    products: products.map((product) => ({ priceYen: 500, ...product })),
  });
}
