import { isSilent, LEVEL_WINDOW_MS } from '../audio/pcm';
import type { RecognizedSegment } from '../inference/speech-recognizer';
import { getWordKey } from './timed-words';

/** Segment times can be this far from the sound that they describe. */
const TIME_MARGIN_MS = 1000;
const MAX_NO_SPEECH_PROBABILITY = 0.6;
/** An RMS amplitude of -40 dBFS. */
const MAX_ROOM_NOISE_LEVEL = 330;
const MAX_ROOM_NOISE_VARIATION = 2;

/** A label for a sound, such as "[BLANK_AUDIO]", "(music)" or "*applause*". */
const SOUND_LABEL = /^\s*(\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|[♪♫\s]+)\s*$/u;

/** What Whisper writes for noise, learned from the ends of subtitled videos. Matches word keys. */
const CLOSING_PHRASE = new RegExp(
  `^(${[
    'you|bye|thankyou(verymuch)?|thank(s|you)(somuch)?for(watching|listening)|pleasesubscribe',
    'gracias(porver(elv[ií]deo)?)?|merci(davoirregardé(cettevidéo)?)?|vielendank|obrigad[oa]|grazie',
    'ご視聴ありがとうございました|谢谢观看|謝謝觀看|시청해주셔서감사합니다|продолжениеследует',
    '(subtitles|subtítulos|soustitr|untertitel|sottotitoli|субтитры).*|.*amaraorg.*',
  ].join('|')})$`,
  'u',
);

/**
 * Whether `segment` describes no speech. `levels` are those of its chunk. A closing phrase counts
 * only with evidence from the audio or the model, because people say "thank you" too.
 */
export function isNonSpeech(segment: RecognizedSegment, levels: number[]): boolean {
  if (SOUND_LABEL.test(segment.text)) {
    return true;
  }
  const nearbyLevels = levels.slice(
    Math.max(0, Math.floor((segment.startMs - TIME_MARGIN_MS) / LEVEL_WINDOW_MS)),
    Math.ceil((Math.max(segment.startMs, segment.endMs) + TIME_MARGIN_MS) / LEVEL_WINDOW_MS),
  );
  if (nearbyLevels.length > 0 && isSilent(nearbyLevels)) {
    return true;
  }
  return (
    CLOSING_PHRASE.test(getWordKey(segment.text)) &&
    ((segment.noSpeechProbability ?? 0) > MAX_NO_SPEECH_PROBABILITY || isRoomNoise(nearbyLevels))
  );
}

/** Whether `levels` are quiet and steady. Speech rises well above the lower quartile. */
function isRoomNoise(levels: number[]): boolean {
  const lowLevel =
    levels.toSorted((first, second) => first - second)[Math.floor(levels.length / 4)] ?? 0;
  const maxLevel = Math.min(MAX_ROOM_NOISE_LEVEL, lowLevel * MAX_ROOM_NOISE_VARIATION);
  return levels.every(level => level < maxLevel);
}
