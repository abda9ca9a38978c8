import type { OpenSheet } from '@/utils/spots/spotActions';
import type { SpotSummary } from '@rigseat/domain';

export type SheetProps<Spot = SpotSummary> = {
  spot: Spot;
  /** Puts another sheet in this one's place. */
  onOpen: OpenSheet;
  onClose: () => void;
};

/** A sheet that follows a choice in another, to which closing it goes back. */
export type StepProps = { spot: SpotSummary; onBack: () => void; onDone: () => void };
