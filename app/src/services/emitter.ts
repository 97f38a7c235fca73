import type { Unsubscribe } from './unsubscribe';

/** The listeners behind a `subscribe` method. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get hasListeners(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}
