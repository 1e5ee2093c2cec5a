import { readVinsFromText } from './recognizedText';
import { hasValidCheckDigit } from './vinFormat';

/** Only the latest frames with a reading vote, so that an earlier label stops counting. */
const VOTING_FRAME_COUNT = 8;
const REQUIRED_LEAD = 2;
/** A wrong check digit is more often a misread than a real VIN, so it needs one frame more. */
const REQUIRED_LEAD_ON_MISMATCH = 3;

export interface FrameVoter {
  /** Adds one frame's recognized text. Returns the VIN to offer, or null to keep reading. */
  addFrame(text: string): string | null;
}

function selectLeader(readings: string[]): string | null {
  const counts = new Map<string, number>();
  for (const vin of readings) counts.set(vin, (counts.get(vin) ?? 0) + 1);
  const [leader, runnerUp] = [...counts].sort((first, second) => second[1] - first[1]);
  if (!leader) return null;
  const [vin, count] = leader;
  const requiredLead = hasValidCheckDigit(vin) ? REQUIRED_LEAD : REQUIRED_LEAD_ON_MISMATCH;
  return count - (runnerUp?.[1] ?? 0) >= requiredLead ? vin : null;
}

export function createFrameVoter(): FrameVoter {
  let frames: string[][] = [];
  return {
    addFrame(text) {
      const readings = readVinsFromText(text);
      if (readings.length === 0) return null;
      // Beside a valid reading, a failing one is other text, such as a part number. On its own
      // it is a rival, because a misread can pass the check digit as well.
      const validReadings = readings.filter(hasValidCheckDigit);
      const votes = validReadings.length > 0 ? validReadings : readings;
      frames = [...frames, votes].slice(-VOTING_FRAME_COUNT);
      return selectLeader(frames.flat());
    },
  };
}
