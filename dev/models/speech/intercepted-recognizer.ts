import type {
  Recognition,
  RecognitionRequest,
  SpeechRecognizer,
} from '@sayline/server/src/inference/speech-recognizer';
import { createDeferred } from '../../testing/server/deferred';
import { ScriptedRecognizer } from './scripted-recognizer';

/** May throw, wait, or resolve to a result that replaces the scripted one. */
type RecognitionInterceptor = (
  request: RecognitionRequest,
) => Promise<Recognition | void> | Recognition | void;

/** A ScriptedRecognizer that records its requests, and that a test can make fail or wait. */
export class InterceptedRecognizer implements SpeechRecognizer {
  readonly modelVersion = 'scripted';
  requests: RecognitionRequest[] = [];
  interceptor: RecognitionInterceptor | null = null;
  private readonly recognizer = new ScriptedRecognizer();

  async recognize(request: RecognitionRequest): Promise<Recognition> {
    this.requests.push(request);
    return (await this.interceptor?.(request)) ?? this.recognizer.recognize(request);
  }

  /** Makes the matching requests wait, and returns the function that lets them continue. */
  holdRequests(isHeld: (request: RecognitionRequest) => boolean = () => true): () => void {
    const { promise, resolve } = createDeferred();
    this.interceptor = request => (isHeld(request) ? promise : undefined);
    return resolve;
  }

  failRequests(isFailing: (request: RecognitionRequest) => boolean = () => true): void {
    this.interceptor = request => {
      if (isFailing(request)) {
        throw new Error('Simulated recognizer outage');
      }
    };
  }

  reset(): void {
    this.requests = [];
    this.interceptor = null;
  }
}
