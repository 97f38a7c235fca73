import type { welcomeMessages as englishMessages } from '../en/welcome';

export const welcomeMessages: typeof englishMessages = {
  headline: 'Einmal gesagt.\nAlles notiert.',
  description: 'Sayline macht aus Aufnahmen Transkripte, Zusammenfassungen und Übersetzungen.',
  expiredHeadline: 'Erneut anmelden',
  expiredDescription:
    'Deine Sitzung ist abgelaufen. Deine Notizen sind auf diesem Handy sicher und werden nach der Anmeldung synchronisiert.',
  illustration: {
    spoken: 'Wir starten die Beta am Freitag',
    upcoming: 'und verschicken die Einladungen am Tag davor.',
    insight: '2 Aufgaben gefunden',
  },
  signIn: 'Weiter mit Google',
  signInFailed: 'Die Anmeldung hat nicht geklappt.',
  privacy: 'Deine Notizen sind privat, bis du sie teilst.',
};
