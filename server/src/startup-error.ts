/** A set-up problem. `message` is one line that tells the operator what to do. */
export class StartupError extends Error {
  override name = 'StartupError';
}
