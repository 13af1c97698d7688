export type SharedFile = {
  /** Any text. The file's name is made from it. */
  title: string;
  extension: string;
  mimeType: string;
} & ({ text: string } | { base64: string });

/** At four bytes each, these stay within the 255 bytes that a file's name may take. */
const MOST_CHARACTERS = 60;

/** Only letters and digits are kept, so that no title can name a folder or a hidden file. */
export function fileName(title: string, extension: string): string {
  const kept = [...title].slice(0, MOST_CHARACTERS).join('');
  const words = kept.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? ['almanac'];
  return `${words.join('-')}.${extension}`;
}
