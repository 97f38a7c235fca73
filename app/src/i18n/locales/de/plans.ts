import type { plansMessages as englishMessages } from '../en/plans';

export const plansMessages: typeof englishMessages = {
  title: 'Mehr Minuten\nfür Sayline',
  paidTitle: 'Dein Tarif',
  names: { free: 'Gratis', solo: 'Solo', teams: 'Teams' },
  usageTitle: '{{plan}} in diesem Monat',
  usageValue: '{{used, number}} von {{limit, number}} Min.',
  usageLabel: 'Verbrauchte Minuten in diesem Monat',
  periodLabel: 'Abrechnungszeitraum',
  periods: { month: 'Monatlich', year: 'Jährlich' },
  perPeriod: { month: '/ Monat', year: '/ Jahr' },
  planLabel: 'Tarif',
  features: {
    soloMinutes: '{{minutes, number}} Minuten im Monat',
    soloFactor: '{{factor, number}}-mal so viel wie gratis',
    teamsMinutes: '{{minutes, number}} Minuten im Monat pro Platz',
    teamsSpace: 'Ein gemeinsamer Teambereich mit {{seats, number}} Plätzen',
    teamsMembers: 'Mitglieder einladen und entfernen',
  },
  current: 'Aktueller Tarif · bezahlt bis {{date}}',
  continueWith: 'Weiter mit {{plan}}',
  manage: 'Abo verwalten',
  manageFailed:
    'Der Store ließ sich nicht öffnen. Du kannst das Abo in deinem Store-Konto verwalten.',
  restore: 'Käufe wiederherstellen',
  terms: {
    month: 'Verlängert sich monatlich. Jederzeit im Store-Konto kündbar.',
    year: 'Verlängert sich jährlich. Jederzeit im Store-Konto kündbar.',
  },
  offline: 'Geh online, um Preise zu sehen und den Tarif zu wechseln.',
  pricesFailed: 'Die Preise konnten nicht aus dem Store geladen werden.',
  leavesTeam: 'Mit Teams gründest du ein eigenes Team und verlässt das Team von {{name}}.',
  seat: {
    title: 'Dein Team übernimmt deinen Tarif',
    message: '{{name}} bezahlt deinen Platz mit {{minutes, number}} Minuten im Monat.',
    ownSubscription: 'Du bezahlst außerdem Solo. Du kannst es in deinem Store-Konto kündigen.',
  },
  purchased: {
    title: 'Du nutzt jetzt {{plan}}',
    solo: 'Du hast {{minutes, number}} Minuten im Monat. Notizen, die auf Minuten gewartet haben, laufen von selbst weiter.',
    teams: 'Dein Team ist bereit, mit {{minutes, number}} Minuten im Monat pro Platz.',
    openTeam: 'Team einladen',
  },
  notices: {
    scheduled: 'Dein neuer Tarif beginnt, sobald der aktuelle endet.',
    pending: 'Dein Kauf wartet auf Freigabe. Der Tarif beginnt, sobald der Store ihn bestätigt.',
    cancelled: 'Kauf abgebrochen. Es wurde nichts berechnet.',
    failed:
      'Der Store konnte den Kauf nicht abschließen. Prüfe deine Zahlungsmethode und versuche es erneut.',
    unverified:
      'Wir konnten deinen Kauf noch nicht bestätigen. Er geht nicht verloren, und du zahlst nicht doppelt.',
    other_account:
      'Dieses Abo gehört zu einem anderen Sayline-Konto. Melde dich mit diesem Konto an, um es zu nutzen.',
    nothing_to_restore: 'Dieses Store-Konto hat kein aktives Sayline-Abo.',
    restore_failed:
      'Deine Käufe konnten nicht wiederhergestellt werden. Versuche es gleich noch einmal.',
  },
};
