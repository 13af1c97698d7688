export interface PdfDocument {
  /** Any text. The file's name is made from it. */
  title: string;
  html: string;
}

/** At four bytes each, these stay within the 255 bytes that a file's name may take. */
const MOST_CHARACTERS = 60;

/** Only letters and digits are kept, so that no title can name a folder or a hidden file. */
export function pdfFileName(title: string): string {
  const kept = [...title].slice(0, MOST_CHARACTERS).join('');
  const words = kept.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['chart'];
  return `${words.join('-')}.pdf`;
}
