import type { Unsubscribe } from '../../src/platform/subscription';
import { Emitter } from './Emitter';

/** Holds an event that has no listener yet, as iOS holds the tap that launches the app. */
export class LaunchEmitter<Event> extends Emitter<Event> {
  private readonly heldEvents: Event[] = [];

  override subscribe(listener: (event: Event) => void): Unsubscribe {
    this.heldEvents.splice(0).forEach((event) => listener(event));
    return super.subscribe(listener);
  }

  override emit(event: Event): void {
    if (this.hasListeners) super.emit(event);
    else this.heldEvents.push(event);
  }
}
