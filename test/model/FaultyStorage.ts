import fc from 'fast-check';
import { FakeStorage } from '../../dev/fakes/FakeStorage';

const delayArbitrary = fc.constantFrom(0, 0, 5, 600);

/** `stopBefore` and `stopAfter` end the process before or after the write is applied. */
const writeFaultArbitrary = fc.record({
  delayMs: delayArbitrary,
  outcome: fc.oneof(
    { weight: 6, arbitrary: fc.constant('succeed') },
    { weight: 3, arbitrary: fc.constant('reject') },
    { weight: 1, arbitrary: fc.constantFrom('stopBefore', 'stopAfter') },
  ),
});

const readFaultArbitrary = fc.record({
  delayMs: delayArbitrary,
  outcome: fc.constantFrom('succeed', 'succeed', 'succeed', 'reject'),
});

export const faultScriptArbitrary = fc.record({
  writes: fc.array(writeFaultArbitrary),
  reads: fc.array(readFaultArbitrary),
});

interface Fault {
  delayMs: number;
  outcome: 'succeed' | 'reject' | 'stopBefore' | 'stopAfter';
}

/** One fault per call, in call order. Later calls succeed. */
interface FaultScript {
  writes: Fault[];
  reads: Fault[];
}

export class InjectedError extends Error {}

export class FaultyStorage extends FakeStorage {
  /** After a stop, no call has an effect or settles. */
  isStopped = false;
  private script: FaultScript = { writes: [], reads: [] };

  injectFaults({ writes, reads }: FaultScript) {
    this.script = { writes: [...writes], reads: [...reads] };
  }

  override getMany(keys: string[]) {
    return this.runCall(this.script.reads.shift(), () => super.getMany(keys));
  }

  override setMany(entries: Record<string, string>) {
    return this.runCall(this.script.writes.shift(), () =>
      super.setMany(entries),
    );
  }

  override removeMany(keys: string[]) {
    return this.runCall(this.script.writes.shift(), () =>
      super.removeMany(keys),
    );
  }

  private async runCall<Result>(
    fault: Fault | undefined,
    call: () => Promise<Result>,
  ): Promise<Result> {
    const { delayMs = 0, outcome = 'succeed' } = fault ?? {};
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    if (outcome === 'reject') {
      throw new InjectedError('Injected storage failure');
    }
    if (!this.isStopped && outcome === 'succeed') {
      return call();
    }
    if (!this.isStopped && outcome === 'stopAfter') {
      await call();
    }
    this.isStopped = true;
    return new Promise(() => undefined);
  }
}
