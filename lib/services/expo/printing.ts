import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PrintableDocument, Printing } from '@/lib/services/printing';

import { sharing } from './sharing';

/** iOS rejects with this code when the dialog is cancelled. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function createPdf({ name, html, width, height }: PrintableDocument): Promise<string> {
  const { uri } = await printToFileAsync({ html, width, height });
  const file = new File(Paths.cache, `${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  return file.uri;
}

export function createPrinting(): Printing {
  return {
    async printDocument(printable) {
      try {
        await printAsync({ uri: await createPdf(printable) });
      } catch (error) {
        if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
      }
    },
    async sharePdf(printable) {
      const uri = await createPdf(printable);
      await sharing.shareFile({ uri, name: printable.name, mimeType: 'application/pdf' });
    },
  };
}
