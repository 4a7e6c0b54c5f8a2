import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { describeReadFailure, type FailureText } from '@/lib/transfer/spreadsheets/errors';
import { guessLayout, type Layout } from '@/lib/transfer/spreadsheets/layout';
import { parseTable, type Table } from '@/lib/transfer/spreadsheets/parseTable';
import { readText } from '@/lib/transfer/spreadsheets/readText';

export interface Spreadsheet {
  name: string;
  table: Table;
  guessedLayout: Layout;
}

export type SpreadsheetSource = ReturnType<typeof useSpreadsheetSource>;

/** Opens a spreadsheet from a picked file or from pasted cells. */
export function useSpreadsheetSource() {
  const { filePicker } = useServices();
  const [pastedText, setPastedText] = useState('');
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet | null>(null);
  const [failure, setFailure] = useState<FailureText | null>(null);
  const [isReadingFile, setIsReadingFile] = useState(false);

  async function openText(name: string, text: string): Promise<void> {
    try {
      const table = await parseTable(text);
      setSpreadsheet({ name, table, guessedLayout: guessLayout(table) });
      setFailure(null);
    } catch (error) {
      setFailure(describeReadFailure(error));
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      setIsReadingFile(true);
      await openText(file.name, await readText(file));
    } catch (error) {
      setFailure(describeReadFailure(error));
    }
    setIsReadingFile(false);
  }

  return {
    pastedText,
    setPastedText,
    spreadsheet,
    failure,
    isReadingFile,
    chooseFile,
    openPastedText: () => openText('Pasted cells', pastedText),
    closeSpreadsheet: () => setSpreadsheet(null),
  };
}
