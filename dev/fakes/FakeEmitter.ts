import type {EventSubscription} from 'react-native';

/** An event of a TurboModule. */
export class FakeEmitter<Value> {
  private readonly listeners = new Set<(value: Value) => unknown>();

  readonly subscribe = (listener: (value: Value) => unknown) => {
    this.listeners.add(listener);
    return {
      remove: () => this.listeners.delete(listener),
    } as unknown as EventSubscription;
  };

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
