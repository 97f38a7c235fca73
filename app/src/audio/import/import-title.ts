import { MAX_TITLE_LENGTH, normalizeText, truncateText } from '@sayline/contracts';

// Other suffixes are part of the name, as in "Interview 12.03" or "Dr.Lee".
const AUDIO_EXTENSION = /\.(aac|adts|m4a|m4b|mp3|mp4|mpga|oga|ogg|opus|wav|wave)$/i;

/** Returns null when `fileName` holds nothing but an extension. */
export function getImportTitle(fileName: string): string | null {
  const baseName = normalizeText(fileName).replace(AUDIO_EXTENSION, '');
  return truncateText(baseName, MAX_TITLE_LENGTH) || null;
}
