import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { useShoppingItems } from '../../hooks/useShoppingItems';
import { formatChecklistCsv } from '../../utils/export/checklistCsv';
import { renderChecklistDocument } from '../../utils/export/checklistDocument';
import { createFileName } from '../../utils/export/fileName';

/** Prints or shares `checks`. It needs no connection. */
export function useChecklistExport(catalog, checks) {
  const { t, i18n } = useTranslation();
  const { documents } = useAdapters();
  const { showToast } = useToast();
  const { event } = catalog;
  const items = useShoppingItems(event.id) ?? [];
  const source = { catalog, checks, items, t, language: i18n.language };

  const { mutate: runExport, isPending } = useMutation({
    mutationFn: (exportChecklist) => exportChecklist(),
    onError: () => showToast({ message: t('checkExport.failed'), isError: true }),
  });

  async function printChecklist() {
    await documents.printHtml({ html: await renderChecklistDocument(source) });
  }

  async function sharePdf() {
    const html = await renderChecklistDocument(source);
    await documents.sharePdf({ fileName: createFileName(event.name, 'pdf'), html });
  }

  async function shareCsv() {
    const text = formatChecklistCsv(source);
    await documents.shareTextFile({
      fileName: createFileName(event.name, 'csv'),
      mimeType: 'text/csv',
      text,
    });
  }

  return {
    isExporting: isPending,
    printChecklist: () => runExport(printChecklist),
    sharePdf: () => runExport(sharePdf),
    shareCsv: () => runExport(shareCsv),
  };
}
