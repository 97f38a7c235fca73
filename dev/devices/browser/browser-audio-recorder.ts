import { registerAacEncoder } from '@mediabunny/aac-encoder';
import type { FileStore } from '@sayline/app/src/services/file-store';
import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';
import type { ScenarioStore } from '../scenario';
import { ScenarioAudioRecorder } from '../scenario-audio-recorder';

const SAMPLE_RATE = 16_000;
const BIT_RATE = 32_000;
const MIN_LEVEL_DB = -160;

// Chromium on Linux has no AAC encoder of its own.
registerAacEncoder();

interface AdtsWriter {
  write(samples: Float32Array, timestampSec: number): void;
  close(): Promise<void>;
}

async function openAdtsWriter(fileStore: FileStore, path: string): Promise<AdtsWriter> {
  await fileStore.remove(path);
  await fileStore.append(path, new Uint8Array());
  let lastEncode = Promise.resolve();
  let lastAppend = Promise.resolve();
  const unwrittenFrames: Uint8Array[] = [];

  // One append takes all waiting frames, so a slow disk does not build up a backlog.
  async function writeFrames(): Promise<void> {
    if (unwrittenFrames.length > 0) {
      await fileStore.append(
        path,
        Uint8Array.from(unwrittenFrames.splice(0).flatMap(frame => [...frame])),
      );
    }
  }

  function appendFrame(frame: Uint8Array): void {
    unwrittenFrames.push(frame.slice());
    // Like a phone's recorder, this one drops frames without an error when the disk is full.
    lastAppend = lastAppend.then(writeFrames).catch(() => {});
  }

  const source = new AudioSampleSource({ codec: 'aac', bitrate: BIT_RATE });
  const format = new AdtsOutputFormat({ onFrame: appendFrame });
  const output = new Output({ format, target: new NullTarget() });
  output.addAudioTrack(source);
  await output.start();

  return {
    write(data, timestamp) {
      const sample = new AudioSample({
        data,
        timestamp,
        format: 'f32',
        numberOfChannels: 1,
        sampleRate: SAMPLE_RATE,
      });
      lastEncode = lastEncode.then(() => source.add(sample)).finally(() => sample.close());
    },
    async close() {
      await lastEncode;
      await output.finalize();
      await lastAppend;
    },
  };
}

function getPeakLevelDb(samples: Float32Array): number {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.min(0, Math.max(MIN_LEVEL_DB, 20 * Math.log10(peak)));
}

/** Encodes the browser's microphone to 16 kHz mono ADTS while it records, as the phone does. */
export class BrowserAudioRecorder extends ScenarioAudioRecorder {
  private closeCapture: (() => Promise<void>) | null = null;

  constructor(
    private readonly fileStore: FileStore,
    scenario: ScenarioStore,
  ) {
    super(scenario);
  }

  get isRecording(): boolean {
    return this.closeCapture !== null;
  }

  async stop(): Promise<void> {
    const { closeCapture } = this;
    this.closeCapture = null;
    await closeCapture?.();
  }

  protected async openMicrophone(path: string): Promise<void> {
    const writer = await openAdtsWriter(this.fileStore, path);
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.audioWorklet.addModule(new URL('./pcm-capture-worklet.js', import.meta.url));
    const capture = new AudioWorkletNode(context, 'pcm-capture', {
      channelCount: 1,
      channelCountMode: 'explicit',
      numberOfOutputs: 0,
    });

    let sampleCount = 0;
    capture.port.onmessage = ({ data: samples }: MessageEvent<Float32Array>) => {
      writer.write(samples, sampleCount / SAMPLE_RATE);
      sampleCount += samples.length;
      const positionMs = (sampleCount * 1000) / SAMPLE_RATE;
      this.emit({ type: 'progress', positionMs, levelDb: getPeakLevelDb(samples) });
    };
    // The microphone opens last, because what it hears before it is connected is lost.
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
    });
    context.createMediaStreamSource(stream).connect(capture);

    this.closeCapture = async () => {
      stream.getTracks().forEach(track => track.stop());
      await context.close();
      capture.port.onmessage = null;
      await writer.close();
    };
  }
}
