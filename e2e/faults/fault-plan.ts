import fc from 'fast-check';

export const PHASES = ['upload', 'live', 'translation', 'deletion'] as const;
export type Phase = (typeof PHASES)[number];

export const FAULT_KINDS = [
  'kill_worker',
  'kill_api',
  'cut_database',
  'fail_storage',
  'model_hang',
  'model_429',
  'model_500',
  'model_garbage',
  'drop_response',
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

export interface Fault {
  kind: FaultKind;
  /** The fault starts `delayMs` after a client has sent a request of this phase. */
  phase: Phase;
  delayMs: number;
  /** Of a database or storage outage. */
  durationMs: number;
  /** Selects the process, the number of failed model requests, or the form of the garbage. */
  variant: number;
}

export function drawSample<Value>(arbitrary: fc.Arbitrary<Value>, seed: number): Value {
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: 1 })[0] as Value;
}

function repeatShuffled<Value>(values: readonly Value[], count: number, seed: number): Value[] {
  const shuffled = drawSample(fc.shuffledSubarray([...values], { minLength: values.length }), seed);
  return Array.from({ length: count }, (_, index) => shuffled[index % shuffled.length] as Value);
}

/** The numbers of kinds and phases are coprime, so 9 faults cover each kind and 36 each pair. */
export function planFaults(faultCount: number, seed: number): Fault[] {
  const kinds = repeatShuffled(FAULT_KINDS, faultCount, seed);
  const phases = repeatShuffled(PHASES, faultCount, seed);
  const details = fc.record({
    delayMs: fc.oneof(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 0, max: 600 })),
    durationMs: fc.integer({ min: 200, max: 1500 }),
    variant: fc.nat(5),
  });
  return fc.sample(fc.noBias(details), { seed, numRuns: faultCount }).map((detail, index) => ({
    ...detail,
    kind: kinds[index] as FaultKind,
    phase: phases[index] as Phase,
  }));
}
