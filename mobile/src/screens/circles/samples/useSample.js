import { useApplications } from '../../../hooks/useApplications';
import { useArtworks } from '../../../hooks/useArtworks';
import { useCircleBlock } from '../../../hooks/useBlocks';
import { useCatalog, useCatalogProducts } from '../../../hooks/useCatalog';
import { useCircleDetail } from '../../../hooks/useCircleDetail';
import { useOwnCircle } from '../../../hooks/useOwnCircle';
import { useProducts } from '../../../hooks/useProducts';

/**
 * @typedef {object} Sample
 * @property {string} title
 * @property {string[]} imageUrls
 * @property {import('@meguri/common/schema').Artwork} [artwork]
 * @property {boolean} [isCut]
 */

function findById(records, recordId) {
  return records?.find(({ id }) => id === recordId);
}

/** @returns {Sample | null} `imageUrl` followed by the images of `artwork`, or null without any image. */
function createSample({ title, imageUrl, artwork, isCut }) {
  const imageUrls = [...new Set([imageUrl, ...(artwork?.imageUrls ?? [])])].filter(Boolean);
  return imageUrls.length > 0 ? { title, imageUrls, artwork, isCut } : null;
}

function createArtworkSample(artwork) {
  return createSample({ title: artwork?.title, artwork });
}

function createProductSample(product, artworks) {
  return product ? createSample({ ...product, artwork: findById(artworks, product.artworkId) }) : null;
}

/** `sample` is undefined until it is loaded, and null if it was deleted or is hidden from the user. */
export function useCatalogSample({ eventId, participationId, productId, artworkId }) {
  const entry = useCatalog(eventId).catalog?.getEntry(participationId);
  const block = useCircleBlock(entry?.circleId);
  const products = useCatalogProducts(eventId, participationId);
  const { detail, error, refetch } = useCircleDetail(eventId, entry?.circleId);

  function getSample() {
    if (!entry || block) return null;
    if (artworkId) return detail && createArtworkSample(findById(detail.artworks, artworkId));
    if (!productId) return createSample({ title: entry.name, imageUrl: entry.cutUrl, isCut: true });
    if (!detail || !products) return undefined;
    // The catalog has the product's title, and `detail` its image and artwork.
    const product = findById(products, productId);
    const productMedia = findById(detail.products, productId);
    return createProductSample(product && { ...product, ...productMedia }, detail.artworks);
  }

  return { sample: getSample(), error, refetch };
}

/** Like `useCatalogSample`, for the user's own circle, which need not be published. */
export function useOwnSample({ participationId, productId, artworkId }) {
  const { data: circle } = useOwnCircle();
  const { data: applications } = useApplications();
  const { data: artworks, error: artworksError, refetch: refetchArtworks } = useArtworks();
  const { data: products, error: productsError, refetch: refetchProducts } = useProducts(participationId);

  function getSample() {
    if (artworkId) return artworks && createArtworkSample(findById(artworks, artworkId));
    if (productId) return products && createProductSample(findById(products, productId), artworks);
    const application = applications?.find(({ participations }) => findById(participations, participationId));
    return createSample({ title: circle?.name, imageUrl: application?.cutUrl, isCut: true });
  }

  return artworkId
    ? { sample: getSample(), error: artworksError, refetch: refetchArtworks }
    : { sample: getSample(), error: productsError, refetch: refetchProducts };
}
