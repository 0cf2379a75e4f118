export type FaultMode = 'succeed' | 'fail' | 'hang';

/** Decides whether each call to a fake of `Service` succeeds, fails or hangs. */
export class FaultInjector<Service> {
  private defaultMode: FaultMode = 'succeed';
  private methodModes = new Map<keyof Service, FaultMode>();
  private hungCalls: (() => void)[] = [];

  /** Without `method`, sets the mode of every method. */
  setMode(mode: FaultMode, method?: keyof Service): void {
    if (method === undefined) {
      this.defaultMode = mode;
      this.methodModes.clear();
    } else {
      this.methodModes.set(method, mode);
    }
  }

  getMode(method: keyof Service): FaultMode {
    return this.methodModes.get(method) ?? this.defaultMode;
  }

  get hungCallCount(): number {
    return this.hungCalls.length;
  }

  /** Lets every hung call take effect and settle, in call order. */
  completeHungCalls(): void {
    this.hungCalls.splice(0).forEach(resume => resume());
  }

  /** Runs `operation` under the mode of `method`. A failed call has no effect. */
  async runCall<Result>(
    method: keyof Service,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const mode = this.getMode(method);
    if (mode === 'fail') {
      throw new Error(`Injected failure in method=${String(method)}`);
    }
    if (mode === 'hang') {
      await new Promise<void>(resume => this.hungCalls.push(resume));
    }
    return operation();
  }
}
