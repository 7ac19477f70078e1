import type { QuickAction, QuickActions } from '../../src/platform/notifications';
import type { Unsubscribe } from '../../src/platform/subscription';
import { LaunchEmitter } from './LaunchEmitter';

export class FakeQuickActions implements QuickActions {
  readonly opens = new LaunchEmitter<string>();
  actions: QuickAction[] = [];

  async setActions(actions: QuickAction[]): Promise<void> {
    this.actions = actions;
  }

  onOpen(listener: (id: string) => void): Unsubscribe {
    return this.opens.subscribe(listener);
  }
}
