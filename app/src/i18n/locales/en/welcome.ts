export const welcomeMessages = {
  headline: 'Say it once.\nKeep every line.',
  description: 'Sayline turns recordings into transcripts, summaries and translations.',
  expiredHeadline: 'Sign in again',
  expiredDescription:
    'Your session has ended. Your notes are safe on this phone, and they sync once you’re back in.',
  illustration: {
    spoken: 'Let’s ship the beta on Friday,',
    upcoming: 'and send the invitations the day before.',
    insight: '2 action items found',
  },
  signIn: 'Continue with Google',
  signInFailed: 'Sign-in didn’t work.',
  privacy: 'Notes stay private until you share them.',
};
