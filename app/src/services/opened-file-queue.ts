import type { ExternalAudioFile } from './audio-file-source';
import type { Unsubscribe } from './unsubscribe';
import { Emitter } from './emitter';

/** Delivers files opened from another app, and holds those that arrive without a subscriber. */
export class OpenedFileQueue {
  private readonly emitter = new Emitter<ExternalAudioFile>();
  private readonly undeliveredFiles: ExternalAudioFile[] = [];

  subscribe(listener: (file: ExternalAudioFile) => void): Unsubscribe {
    this.undeliveredFiles.splice(0).forEach(file => listener(file));
    return this.emitter.subscribe(listener);
  }

  enqueue(file: ExternalAudioFile): void {
    if (this.emitter.hasListeners) {
      this.emitter.emit(file);
    } else {
      this.undeliveredFiles.push(file);
    }
  }
}
