import type { AppLifecycle } from '../../src/types/services.type';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(isForeground: boolean) => unknown>();

  addForegroundListener(listener: (isForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves when the work that the listeners started has finished. */
  async emitForegroundChange(isForeground: boolean): Promise<void> {
    await Promise.all(
      [...this.listeners].map(listener => listener(isForeground)),
    );
  }
}
