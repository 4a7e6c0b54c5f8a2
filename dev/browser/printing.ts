import type { PrintableDocument, Printing } from '@/lib/services/printing';

async function openInNewTab({ html }: PrintableDocument): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** Opens the document in a tab, from which the browser prints it or saves a PDF. */
export function createBrowserPrinting(): Printing {
  return { printDocument: openInNewTab, sharePdf: openInNewTab };
}
