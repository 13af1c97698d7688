export { chartPdf } from './chartPdf';
export type { PdfDocument } from './document';
export { sharePdf } from './sharePdf';
