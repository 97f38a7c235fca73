import Negotiator from 'negotiator';

const ENGLISH_MESSAGES = {
  sharedTranscript: 'Shared transcript',
  transcript: 'Transcript',
  player: 'Audio player',
  play: 'Play',
  pause: 'Pause',
  playFrom: 'Play from',
  position: 'Position',
  speed: 'Playback speed',
  audioError: 'The audio can’t be played right now. Reload the page to try again.',
  incomplete: 'This transcript isn’t finished yet. Check back later.',
  noSpeech: 'No speech was found in this recording.',
  footer: 'Transcribed automatically with Sayline. It may contain mistakes.',
  unavailableTitle: 'This link is no longer available',
  unavailableMessage: 'Ask the person who sent it to you for a new one.',
};

type PageMessages = typeof ENGLISH_MESSAGES;

const GERMAN_MESSAGES: PageMessages = {
  sharedTranscript: 'Geteiltes Transkript',
  transcript: 'Transkript',
  player: 'Audioplayer',
  play: 'Abspielen',
  pause: 'Pause',
  playFrom: 'Abspielen ab',
  position: 'Position',
  speed: 'Wiedergabetempo',
  audioError: 'Das Audio lässt sich gerade nicht abspielen. Lade die Seite neu.',
  incomplete: 'Dieses Transkript ist noch nicht fertig. Schau später wieder vorbei.',
  noSpeech: 'In dieser Aufnahme wurde keine Sprache gefunden.',
  footer: 'Automatisch mit Sayline transkribiert. Fehler sind möglich.',
  unavailableTitle: 'Dieser Link ist nicht mehr verfügbar',
  unavailableMessage: 'Bitte die Person, die ihn dir geschickt hat, um einen neuen.',
};

export const PAGE_MESSAGES = { en: ENGLISH_MESSAGES, de: GERMAN_MESSAGES };
export type PageLocale = keyof typeof PAGE_MESSAGES;

export function negotiateLocale(acceptLanguage: string | undefined): PageLocale {
  const negotiator = new Negotiator({ headers: { 'accept-language': acceptLanguage } });
  return negotiator.language(['en', 'de']) === 'de' ? 'de' : 'en';
}
