import pLimit from 'p-limit';
import { Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import type { AudioRecorder, AudioRecorderEvent } from '../services/audio-recorder';
import { Emitter } from '../services/emitter';
import type { Unsubscribe } from '../services/unsubscribe';
import { getAbsolutePath } from './file-paths';
import AudioInterruptions from './specs/NativeAudioInterruptions';

const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DB = -160;

const SPEECH_OPTIONS: AudioSet = {
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
};
const ANDROID_OPTIONS: AudioSet = {
  ...SPEECH_OPTIONS,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
};

/** The message with which iOS rejects options that the encoder cannot use. */
const INVALID_OPTIONS_MESSAGE = 'Failed to prepare recorder';

export class NativeAudioRecorder implements AudioRecorder {
  private readonly sound = createSound();
  private readonly emitter = new Emitter<AudioRecorderEvent>();
  /** The library starts and stops on separate threads, so a `stop` could overtake a `start`. */
  private readonly enqueue = pLimit(1);
  private isRecording = false;
  private wasInterrupted = false;

  constructor() {
    this.sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    this.sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DB }) => {
      const levelDb = Math.min(0, Math.max(SILENCE_DB, currentMetering));
      if (this.isRecording) {
        this.emitter.emit({ type: 'progress', positionMs: currentPosition, levelDb });
      }
    });
    AudioInterruptions.onInterruption(reason => this.handleInterruption(reason));
  }

  async start(path: string): Promise<void> {
    // iOS chooses the container by extension, and only ADTS stays playable when cut short.
    if (!path.endsWith('.aac')) {
      throw new Error('path must end in .aac');
    }
    await this.enqueue(async () => {
      this.wasInterrupted = false;
      try {
        await AudioInterruptions.startMonitoring();
        await this.startRecorder(getAbsolutePath(path));
        if (this.wasInterrupted) {
          throw new Error('The microphone was taken while the recorder started');
        }
      } catch (error) {
        await this.stopRecorder();
        throw error;
      }
      this.isRecording = true;
    });
  }

  stop(): Promise<void> {
    return this.enqueue(() => this.stopRecorder());
  }

  subscribe(listener: (event: AudioRecorderEvent) => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  private async startRecorder(absolutePath: string): Promise<void> {
    const options = Platform.OS === 'android' ? ANDROID_OPTIONS : SPEECH_OPTIONS;
    try {
      await this.sound.startRecorder(absolutePath, options, true);
    } catch (error) {
      if (!String(error).includes(INVALID_OPTIONS_MESSAGE)) {
        throw error;
      }
      // An iOS release build can corrupt the options. The library's defaults are AAC too.
      await this.sound.startRecorder(absolutePath, undefined, true);
    }
  }

  private async stopRecorder(): Promise<void> {
    this.isRecording = false;
    await AudioInterruptions.stopMonitoring();
    // Android rejects when no frame was written yet, and has released the recorder by then.
    await this.sound.stopRecorder().catch(() => undefined);
  }

  private handleInterruption(reason: string): void {
    if (this.isRecording && !this.wasInterrupted) {
      this.emitter.emit({
        type: 'interrupted',
        reason: reason === 'call' ? 'call' : 'microphone_in_use',
      });
    }
    this.wasInterrupted = true;
  }
}
