function downloadTextFile({ fileName, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function printInFrame(html) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

/** A browser has no share dialog and cannot write a PDF, so sharing downloads the text or the PDF's HTML. */
export const documents = {
  printHtml: async ({ html }) => printInFrame(html),
  sharePdf: async ({ fileName, html }) =>
    downloadTextFile({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html }),
  shareTextFile: async (file) => downloadTextFile(file),
  deleteSharedFiles: async () => {},
};
