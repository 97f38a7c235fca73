import type { translationsMessages as englishMessages } from '../en/translations';

export const translationsMessages: typeof englishMessages = {
  translate: 'Übersetzen',
  showOriginal: 'Original anzeigen',
  sheet: { title: 'Übersetzen in', description: 'Diese Notiz ist auf {{language}}.' },
  pending: 'Wird auf {{language}} übersetzt …',
  updating: 'Die Übersetzung wird aktualisiert …',
  pendingHint: 'Du kannst diese Ansicht verlassen. Die Übersetzung läuft weiter.',
  ready: 'Die Übersetzung auf {{language}} ist fertig.',
  failed: {
    title: 'Übersetzung unterbrochen',
    message: 'Ein neuer Versuch macht an derselben Stelle weiter.',
  },
  updateFailed: 'Die letzten Korrekturen sind noch nicht übersetzt.',
  empty: {
    title: 'Noch keine Übersetzungen',
    message: 'Lies diese Notiz in über 120 Sprachen, passend zum Audio.',
  },
  unavailable: {
    read_only: 'Nur wem die Notiz gehört, kann sie übersetzen. Übersetzungen erscheinen dann hier.',
    transcript_pending: 'Du kannst diese Notiz übersetzen, sobald das Transkript fertig ist.',
    transcript_empty:
      'In dieser Aufnahme wurde keine Sprache erkannt. Es gibt nichts zu übersetzen.',
    offline: 'Du bist offline. Zum Übersetzen brauchst du eine Verbindung.',
  },
};
