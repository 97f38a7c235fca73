import type { shareMessages as englishMessages } from '../en/share';

export const shareMessages: typeof englishMessages = {
  title: 'Link teilen',
  description: 'Alle mit dem Link können dieses Transkript lesen, auch ohne Konto.',
  publicLink: 'Öffentlicher Link',
  includeAudio: 'Mit Audio',
  copyLink: 'Link kopieren',
  send: 'Link senden',
  revoke: 'Link widerrufen',
  revokeTitle: 'Diesen Link widerrufen?',
  revokeMessage:
    'Er funktioniert dann für niemanden mehr. Erneutes Teilen erstellt einen neuen Link.',
  revoked: 'Link widerrufen',
  offline: 'Geh online, um einen Link zu erstellen.',
  offlineWithLink: 'Der Link funktioniert weiter. Geh online, um ihn zu ändern oder zu widerrufen.',
  needsUpload: 'Du kannst einen Link erstellen, sobald die Notiz hochgeladen ist.',
};
