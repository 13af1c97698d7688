export interface PdfDocument {
  /** Any text. The file's name is made from it. */
  title: string;
  html: string;
}
