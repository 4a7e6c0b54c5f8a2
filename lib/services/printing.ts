export interface PrintableDocument {
  /** The file name, without an extension. */
  name: string;
  html: string;
  /** The page size in points. */
  width: number;
  height: number;
}

export interface Printing {
  /** Opens the system's print dialog. Cancelling it is not an error. */
  printDocument(document: PrintableDocument): Promise<void>;
  /** Renders a PDF and opens the share sheet. */
  sharePdf(document: PrintableDocument): Promise<void>;
}
