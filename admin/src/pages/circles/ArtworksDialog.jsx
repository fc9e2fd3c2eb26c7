import { getThumbnailUrl } from '@meguri/common/media';
import { PlusIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ConfirmButton from '../../components/dialogs/ConfirmButton';
import Dialog from '../../components/dialogs/Dialog';
import DialogButton from '../../components/dialogs/DialogButton';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useArtworks } from '../../hooks/useCircles';
import { deleteArtwork } from '../../services/circles';
import NewArtworkDialog from './NewArtworkDialog';

/** @param {{artwork: import('@meguri/common/schema').Artwork}} props */
function ArtworkRow({ artwork: { id, title, description, imageUrls, adult } }) {
  const { t } = useTranslation();
  return (
    <li className="flex items-center gap-3 py-3">
      <img
        src={getThumbnailUrl(imageUrls[0])}
        alt=""
        loading="lazy"
        className="size-16 rounded-lg border object-cover"
      />
      <div className="min-w-0 flex-1 wrap-anywhere">
        <p className="font-semibold">{title}</p>
        <p className="caption line-clamp-2">{description}</p>
        {adult && <Badge tone="danger">{t('products.adult')}</Badge>}
      </div>
      <ConfirmButton
        isSmall
        isDestructive
        textKey="artworks.delete"
        textValues={{ title }}
        sendRequest={(api) => deleteArtwork(api, id)}
      />
    </li>
  );
}

export default function ArtworksDialog({ participation: { circleId, name }, onClose }) {
  const { t } = useTranslation();
  const query = useArtworks(circleId);
  const footer = (
    <DialogButton
      variant="primary"
      icon={PlusIcon}
      renderDialog={(closeDialog) => <NewArtworkDialog circleId={circleId} onClose={closeDialog} />}
    >
      {t('artworks.add')}
    </DialogButton>
  );

  return (
    <Dialog title={name} description={t('artworks.title')} footer={footer} onClose={onClose}>
      <QueryView query={query} skeleton={<Skeleton count={2} />}>
        {(artworks) =>
          artworks.length === 0 ? (
            <Notice>{t('artworks.empty')}</Notice>
          ) : (
            <ul className="divide-y">
              {artworks.map((artwork) => (
                <ArtworkRow key={artwork.id} artwork={artwork} />
              ))}
            </ul>
          )
        }
      </QueryView>
    </Dialog>
  );
}
