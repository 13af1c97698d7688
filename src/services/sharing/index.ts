export { copyText } from './clipboard';
export { deleteSharedFiles, shareFile } from './files';
export { sharePicture } from './picture';
export { canShareText, shareText } from './text';
