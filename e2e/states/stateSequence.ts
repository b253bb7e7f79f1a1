import type { Page } from '@playwright/test';

/** Steps through related states of the app, and calls `inspectState` with the name of each. */
export type StateSequence = (
  page: Page,
  inspectState: (name: string) => Promise<void>,
) => Promise<void>;
