import { readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';

/** Lowers the CPU priority of this process, and of the programs that it starts afterwards. */
export function lowerProcessPriority(): void {
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  // On Linux each thread has a priority of its own, also those of the garbage collector.
  const ids = process.platform === 'linux' ? readdirSync('/proc/self/task') : [process.pid];
  ids.forEach(id => setPriority(Number(id), priority));
}
