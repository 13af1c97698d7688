import { deleteSharedFiles } from '../sharing';
import type { PdfDocument } from './document';

/** The frame outlives the call, since some browsers read it only after `print` has returned. */
export async function sharePdf({ title, html }: PdfDocument): Promise<void> {
  deleteSharedFiles();
  const page = document.createElement('iframe');
  page.dataset.printed = '';
  page.title = title;
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  page.srcdoc = html;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
