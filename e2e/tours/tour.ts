import type { AppPage } from '../support/AppPage';

/** Walks through screens, and calls visitState with each state's name and a text that shows it. */
export type Tour = (
  app: AppPage,
  visitState: (name: string, text: string | RegExp) => Promise<void>,
) => Promise<void>;
