import { normalizeText, truncateText } from '@sayline/contracts';

const FALLBACK_BASE_NAME = 'Sayline';
// File systems allow 255 bytes. A code point takes up to 4, and the suffixes need the rest.
const MAX_BASE_NAME_LENGTH = 50;
// Reserved on some file system or in a file URL, and the controls that reorder displayed text.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\u202A-\u202E\u2066-\u2069]/g;
const DOT_SEQUENCES = /\.{2,}/g;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** Returns one path component that is valid on the phone and on a computer that receives it. */
export function createFileName(title: string, extension: string, languageCode?: string): string {
  const safeTitle = normalizeText(
    title.replace(UNSAFE_CHARACTERS, ' ').replace(DOT_SEQUENCES, ' '),
  );
  const baseName = truncateText(safeTitle, MAX_BASE_NAME_LENGTH)
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, `${FALLBACK_BASE_NAME} $&`);
  return [baseName || FALLBACK_BASE_NAME, languageCode, extension].filter(Boolean).join('.');
}
