import type { aiMessages as englishMessages } from '../en/ai';

export const aiMessages: typeof englishMessages = {
  kinds: { summary: 'Zusammenfassung', action_items: 'Aufgaben', key_points: 'Kernpunkte' },
  pending: {
    summary: 'Wird zusammengefasst …',
    action_items: 'Aufgaben werden gesucht …',
    key_points: 'Kernpunkte werden gesucht …',
    question: 'Die Aufnahme wird durchsucht …',
  },
  noPoints: {
    summary: 'Diese Aufnahme enthält zu wenig für eine Zusammenfassung.',
    action_items: 'Keine Aufgaben',
    key_points: 'Keine Kernpunkte',
    question: 'Dazu sagt die Aufnahme nichts.',
  },
  ready: 'Die Antwort ist da.',
  earlierTranscript: 'Beruht auf einem früheren Transkript',
  copyAnswer: 'Kopieren: {{name}}',
  deleteAnswer: 'Löschen: {{name}}',
  deletion: {
    title: 'Diese Antwort löschen?',
    message: '„{{name}}“ wird aus dieser Notiz entfernt. Aufnahme und Transkript bleiben erhalten.',
  },
  question: {
    label: 'Frage stellen',
    send: 'Frage senden',
    count: '{{current, number}} / {{max, number}}',
    tooLong: 'Kürze deine Frage auf {{max, number}} Zeichen.',
  },
  empty: {
    title: 'Frag die Aufnahme',
    message:
      'Wähle oben ein Thema oder stelle eine Frage. Jede Antwort führt zur passenden Stelle.',
  },
  unavailable: {
    read_only: {
      title: 'Noch keine Antworten',
      message: 'Nur wem die Notiz gehört, kann die KI fragen. Die Antworten erscheinen dann hier.',
    },
    transcript_pending: {
      title: 'Erst das Transkript',
      message: 'Zusammenfassungen und Antworten gibt es, sobald das Transkript fertig ist.',
    },
    transcript_empty: {
      title: 'Nichts zu fragen',
      message: 'In dieser Aufnahme wurde keine Sprache erkannt.',
    },
    offline: {
      title: 'Du bist offline',
      message: 'Fragen brauchen eine Verbindung.',
    },
  },
};
