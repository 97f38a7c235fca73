import type { teamMessages as englishMessages } from '../en/team';

export const teamMessages: typeof englishMessages = {
  title: 'Team',
  offline: 'Teamnotizen bleiben lesbar. Änderungen am Team brauchen eine Verbindung.',
  offlineWithoutTeam: 'Zum Beitreten oder Gründen eines Teams brauchst du eine Verbindung.',
  prompt: {
    title: 'Teile Notizen mit deinem Team',
    message:
      'Teams bietet {{seats, number}} Personen einen gemeinsamen Bereich für Notizen und je {{minutes, number}} Minuten im Monat.',
    invitationHint: 'Du willst einem Team beitreten? Lass {{email}} einladen.',
  },
  received: {
    title: '{{name}} hat dich ins Team eingeladen',
    message:
      'Lies die Notizen, die das Team teilt. Deine eigenen bleiben privat, bis du sie verschiebst.',
    leaveFirst: 'Du kannst nur in einem Team sein. Verlasse deines, um anzunehmen.',
    ownerOfActiveTeam: 'Du kannst nur in einem Team sein und leitest bereits ein bezahltes.',
    accept: 'Annehmen',
    decline: 'Ablehnen',
    joined: 'Du bist dem Team beigetreten',
    declined: 'Einladung abgelehnt',
  },
  expired: {
    title: 'Der Teams-Tarif ist abgelaufen.',
    owner:
      'Teamnotizen bleiben lesbar. Verlängere, um einzuladen und Notizen hierher zu verschieben.',
    member: 'Teamnotizen bleiben lesbar. Verschieben geht wieder, sobald {{name}} verlängert.',
    renew: 'Verlängern',
  },
  members: {
    title: 'Mitglieder · {{used, number}} von {{limit, number}} Plätzen',
    you: 'Du',
    owner: 'Leitung',
    invited: 'Eingeladen',
    pending: 'Offen',
    options: 'Optionen für {{name}}',
  },
  invite: {
    action: 'Einladen',
    title: 'Mitglied einladen',
    description: 'Die Einladung erscheint in Sayline nach der Anmeldung mit dieser Google-Adresse.',
    label: 'E-Mail-Adresse',
    submit: 'Einladung senden',
    invalidEmail: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.',
    alreadyMember: 'Diese Person ist schon in deinem Team.',
    alreadyInvited: 'Du hast diese Adresse schon eingeladen.',
    seatsFull: 'Alle Plätze sind belegt. Entferne ein Mitglied oder ziehe eine Einladung zurück.',
  },
  invitation: {
    title: 'Einladung wartet',
    description:
      'Sayline verschickt keine E-Mail. Sag {{email}} also Bescheid, dass sie in der App liegt.',
    share: 'Nachricht senden',
    shareText:
      'Ich habe dich in mein Team in Sayline eingeladen. Melde dich in der App mit {{email}} an und öffne den Tab „Team“, um anzunehmen.',
    shareFailed: 'Das Teilen-Menü ließ sich nicht öffnen. Versuche es erneut.',
    cancel: 'Einladung zurückziehen',
    cancelled: 'Einladung zurückgezogen',
  },
  remove: {
    action: 'Aus dem Team entfernen',
    title: '{{name}} entfernen?',
    message:
      'Die Person verliert sofort den Zugriff auf die Teamnotizen. Ihre eigenen Notizen behält sie; sie verlassen den Teambereich.',
    confirm: 'Entfernen',
    done: 'Mitglied entfernt',
  },
  leave: {
    action: 'Team verlassen',
    title: 'Dieses Team verlassen?',
    message:
      'Du verlierst die Teamnotizen und die Minuten deines Platzes. Deine eigenen Notizen behältst du; sie verlassen den Teambereich.',
    confirm: 'Verlassen',
    done: 'Du hast das Team verlassen',
  },
  close: {
    action: 'Team auflösen',
    title: 'Dieses Team auflösen?',
    message: 'Der Teambereich entfällt für alle Mitglieder. Alle behalten ihre eigenen Notizen.',
    confirm: 'Auflösen',
    done: 'Team aufgelöst',
  },
  notes: {
    title: 'Teamnotizen',
    emptyTitle: 'Noch keine Teamnotizen',
    emptyMessage: 'Öffne eine deiner Notizen und wähle in ihrem Menü „Ins Team verschieben“.',
    expiredEmptyMessage: 'Nach der Verlängerung lassen sich wieder Notizen hierher verschieben.',
    openNotes: 'Zu meinen Notizen',
  },
};
