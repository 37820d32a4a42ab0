/** A value that tells its listeners whenever it is set. */
export class Watched<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly get = () => this.value;

  readonly subscribe = (listener: (value: Value) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  set(value: Value) {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  }
}
