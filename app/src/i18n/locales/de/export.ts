import type { exportMessages as englishMessages } from '../en/export';

export const exportMessages: typeof englishMessages = {
  title: 'Exportieren',
  format: 'Format',
  source: 'Text für den Export',
  original: 'Original',
  downloading: 'Audio wird geladen',
  shareLink: 'Stattdessen Link teilen',
  formats: {
    txt: { name: 'TXT', description: 'Reiner Text', action: 'TXT exportieren' },
    srt: { name: 'SRT', description: 'Untertitel für den Videoschnitt', action: 'SRT exportieren' },
    vtt: { name: 'VTT', description: 'Untertitel fürs Web', action: 'VTT exportieren' },
    audio: { name: 'Audio', description: 'Die Aufnahme selbst', action: 'Audio exportieren' },
  },
  refusals: {
    transcript_empty: 'Es wurde keine Sprache gefunden, also gibt es keinen Text zum Exportieren.',
    transcript_not_ready: 'Du kannst den Text exportieren, sobald das Transkript fertig ist.',
    audio_not_ready: 'Du kannst das Audio exportieren, sobald die ganze Aufnahme vorliegt.',
  },
};
