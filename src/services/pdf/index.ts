export { chartPdf } from './chartPdf';
export { deleteSharedPdfs, sharePdf } from './sharePdf';
