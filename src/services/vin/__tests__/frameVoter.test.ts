import { createFrameVoter } from '../frameVoter';

const VIN = '5XXG64J22PG192714';
const PASSING_MISREAD = '5XXG64122PG192714';
const FAILING_MISREAD = 'SXXG64J22PG192714';

function listOffers(frames) {
  const voter = createFrameVoter();
  return frames.map((frame) => voter.addFrame(frame));
}

it('offers a VIN on its second frame, however many empty frames lie between', () => {
  expect(listOffers([VIN, '', 'PASSENGER CAR', VIN])).toEqual([null, null, null, VIN]);
});

it('counts a VIN once in a frame that shows it twice', () => {
  expect(listOffers([`${VIN}\nVIN ${VIN}`])).toEqual([null]);
});

it('waits for a lead of two frames over a misread that passes the check digit', () => {
  expect(listOffers([PASSING_MISREAD, VIN, VIN, VIN])).toEqual([null, null, null, VIN]);
});

it('counts a reading that fails the check digit as a rival', () => {
  const frames = [PASSING_MISREAD, FAILING_MISREAD, PASSING_MISREAD];

  expect(listOffers(frames)).toEqual([null, null, null]);
});

it('offers a steady reading with a wrong check digit on its third frame', () => {
  const vin = '1GNKVGKD1HJ263691';

  expect(listOffers([vin, vin, vin])).toEqual([null, null, vin]);
});

it('is not blocked by a part number beside the VIN', () => {
  const frame = `${VIN}\nPART 86A17K22BHA444411`;

  expect(listOffers([frame, frame])).toEqual([null, VIN]);
});

it('forgets old frames, so that a long undecided start does not delay the next label', () => {
  const undecidedFrames = Array(20).fill([PASSING_MISREAD, FAILING_MISREAD]).flat();

  expect(listOffers([...undecidedFrames, VIN, VIN, VIN, VIN]).at(-1)).toBe(VIN);
});
