/* global AudioWorkletProcessor, registerProcessor */

const BLOCK_SAMPLE_COUNT = 1536;

/** Posts the mono input in blocks of 96 ms at 16 kHz. A busy main thread loses none of them. */
class PcmCaptureProcessor extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= BLOCK_SAMPLE_COUNT) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
}

registerProcessor('pcm-capture', PcmCaptureProcessor);
