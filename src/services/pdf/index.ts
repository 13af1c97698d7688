export { deleteSharedPdfs, sharePdf } from './sharePdf';
