import type { PrintableDocument, Printing } from '@/lib/services/printing';

/** Collects what would have been printed or shared. */
export function createFakePrinting(): Printing & { documents: PrintableDocument[] } {
  const documents: PrintableDocument[] = [];
  const addDocument = async (printable: PrintableDocument) => void documents.push(printable);
  return { documents, printDocument: addDocument, sharePdf: addDocument };
}
