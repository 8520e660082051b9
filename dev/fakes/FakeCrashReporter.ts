import type { CrashReporter } from '../../src/services/types';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  constructor(private readonly onError?: (error: unknown) => void) {}

  reportError(error: unknown): void {
    this.errors.push(error);
    this.onError?.(error);
  }
}
