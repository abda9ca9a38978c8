import type { Corrections, RosterPreview } from '@rigseat/domain/admin';

/** What each part of the review is handed. The preview lags behind a correction while it reloads. */
export type Review = {
  preview: RosterPreview;
  corrections: Corrections;
  onCorrect: (more: Corrections) => void;
};
