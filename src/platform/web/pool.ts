import { failure } from '@/converter';

import { Engine } from './engine';

/** An engine takes about a second and much memory to load, so another starts only when none was free for this long. */
const PATIENCE_MS = 1500;
const SPARE_LIFETIME_MS = 30_000;

interface Borrower {
  resolve(engine: Engine): void;
  reject(error: unknown): void;
}

/** Lends each command an engine of its own, so that none waits for another's long run. */
export class EnginePool {
  private idle: Engine[] = [];
  private lent = 0;
  private lastFreeAt = 0;
  private isLoading = false;
  private readonly waiting: Borrower[] = [];
  private growth?: ReturnType<typeof setTimeout>;
  private retirement?: ReturnType<typeof setTimeout>;

  constructor(private readonly capacity: number) {}

  /** Rejects with a Failure if no engine can be loaded. */
  async lend<T>(work: (engine: Engine) => Promise<T>): Promise<T> {
    if (!globalThis.crossOriginIsolated) throw failure('pageNotIsolated');
    if (this.idle.length > 0) this.lastFreeAt = Date.now();
    const engine = await new Promise<Engine>((resolve, reject) => {
      this.waiting.push({ resolve, reject });
      this.serve();
    });
    try {
      return await work(engine);
    } finally {
      this.lent -= 1;
      this.idle.push(engine);
      this.serve();
    }
  }

  private serve(): void {
    this.idle = this.idle.filter(({ alive }) => alive);
    while (this.idle.length > 0 && this.waiting.length > 0) {
      this.lent += 1;
      this.waiting.shift()!.resolve(this.idle.pop()!);
    }
    clearTimeout(this.retirement);
    if (this.idle.length > 1) this.retirement = setTimeout(() => this.retireSpares(), SPARE_LIFETIME_MS);

    if (this.waiting.length > 0 && !this.isLoading && this.lent < this.capacity) {
      if (this.lent === 0) void this.grow();
      else this.growth ??= setTimeout(() => void this.grow(), this.lastFreeAt + PATIENCE_MS - Date.now());
    } else {
      clearTimeout(this.growth);
      this.growth = undefined;
    }
  }

  private async grow(): Promise<void> {
    this.isLoading = true;
    this.serve();
    const engine = new Engine();
    try {
      await engine.ready;
      this.idle.push(engine);
      this.isLoading = false;
      this.lastFreeAt = Date.now();
      this.serve();
    } catch (cause) {
      this.isLoading = false;
      // With an engine at work, commands can still take turns on that one.
      if (this.lent === 0)
        this.waiting.splice(0).forEach(({ reject }) => reject(failure('engineNotLoaded', { cause })));
    }
  }

  private retireSpares(): void {
    this.idle.splice(1).forEach((engine) => engine.kill('No longer needed'));
  }
}
