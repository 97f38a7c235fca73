export interface RecognitionRequest {
  /** Mono PCM at SAMPLE_RATE, at most 30 s long. */
  samples: Int16Array;
  /** A BCP-47 tag, or null to detect the language. */
  language: string | null;
  /** Names and terms that the speech is likely to contain. */
  vocabulary: readonly string[];
  /** True when the first result for this audio was defective, so that decoding should differ. */
  isRetry: boolean;
}

/** Times are relative to the start of the request's audio. */
export interface TimedText {
  text: string;
  startMs: number;
  endMs: number;
}

export interface RecognizedSegment extends TimedText {
  /** Words or subword tokens of `text`, with or without punctuation. Empty when not reported. */
  words: TimedText[];
  noSpeechProbability: number | null;
}

export interface Recognition {
  /** A BCP-47 primary language subtag, or null when the recognizer reports none. */
  language: string | null;
  segments: RecognizedSegment[];
}

/** Recognizes one chunk. Chunking, validation of the text and retries belong to the caller. */
export interface SpeechRecognizer {
  /** Stored with every transcript. */
  readonly modelVersion: string;
  /** Rejects when the recognizer is unreachable or its answer is unusable. */
  recognize(request: RecognitionRequest): Promise<Recognition>;
}
