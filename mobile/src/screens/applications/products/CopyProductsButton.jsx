import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import ParticipationRow from '../../../components/ParticipationRow';
import { useCopyProducts } from '../../../hooks/useProducts';
import CopySheet from '../CopySheet';

/** Adds the products of one of `sources`, the circle's other participations, to the list of `participationId`. */
export default function CopyProductsButton({ participationId, sources }) {
  const { t } = useTranslation();
  const copyMutation = useCopyProducts(participationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Button
        variant="ghost"
        isCompact
        icon="copy"
        label={t('productList.copy')}
        onPress={() => setIsSheetOpen(true)}
      />
      <CopySheet
        isVisible={isSheetOpen}
        title={t('productList.copy')}
        message={t('productList.copyMessage')}
        mutation={copyMutation}
        onClose={closeSheet}
      >
        {sources.map((source) => (
          <ParticipationRow
            key={source.id}
            participation={source}
            disabled={copyMutation.isPending}
            onPress={() => copyMutation.mutate(source.id, { onSuccess: closeSheet })}
          />
        ))}
      </CopySheet>
    </>
  );
}
