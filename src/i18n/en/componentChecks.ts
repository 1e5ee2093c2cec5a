import type { Component } from '../../api/types';

/** The components that have no useful check: a catch-all, and parts that are not the car's. */
export type CheckableComponent = Exclude<Component, 'other' | 'child_seat'>;

/** For each component, a question for the seller and a check that needs no tools or risk. */
export const componentChecks = {
  air_bags: {
    question: 'Have the air bags ever gone off or been replaced?',
    check: 'See that the air bag light comes on at start, then goes out',
  },
  back_over_prevention: {
    question: 'Does the backup camera ever go blank or freeze?',
    check: 'With your foot on the brake, shift to reverse and watch the camera',
  },
  electrical_system: {
    question: 'Has the battery ever drained, or a screen gone dark?',
    check: 'While parked, try every window, lock, light and screen',
  },
  engine: {
    question: 'Has the engine ever stalled, overheated or burned oil?',
    check: 'Start it cold: listen for knocks, and look for smoke or a warning light',
  },
  equipment: {
    question: 'Which accessories were added, and who installed them?',
    check: 'While parked, try each accessory and look for loose wires',
  },
  exterior_lighting: {
    question: 'Have any lights failed early or fogged up?',
    check: 'While parked, have the seller work every light as you walk around',
  },
  forward_collision_avoidance: {
    question: 'Has it ever braked by itself for no reason?',
    check: "Drive normally and note any false collision alert. Don't try to trigger one",
  },
  fuel_system: {
    question: 'Has it ever lost power, been hard to start or smelled of fuel?',
    check: "Smell for fuel around the parked car. If you do, don't drive it",
  },
  hybrid_propulsion: {
    question: 'Has it ever lost power or shown a drive battery warning?',
    check: 'Speed up gently and watch for power dips or warning messages',
  },
  interior_lighting: {
    question: 'Have the dashboard or cabin lights ever gone out?',
    check: 'While parked, turn on the headlights and see that every gauge lights up',
  },
  lane_departure: {
    question: 'Has lane assist ever pulled the wheel or switched off?',
    check: 'Stay in your lane with both hands on the wheel, and note any false alert or tug',
  },
  latches_locks: {
    question: 'Has a door, hood or trunk ever failed to latch?',
    check: 'While parked, open, close and lock every door, the hood and the trunk',
  },
  parking_brake: {
    question: 'Has the parking brake ever stuck or slipped?',
    check: 'On level ground, set and release the parking brake and watch its light',
  },
  power_train: {
    question: 'Has the transmission been repaired or replaced?',
    check: 'Feel for shudder, jerks or delay as you pull away and speed up',
  },
  seat_belts: {
    question: 'Has any seat belt jammed or been replaced?',
    check: 'While parked, buckle every belt, tug it sharply and look for fraying',
  },
  seats: {
    question: 'Has a seat ever slipped, stuck or overheated?',
    check: 'While parked, move each seat and see that it locks in place',
  },
  service_brakes: {
    question: 'When were the brakes last worked on, and why?',
    check: 'Brake gently on an empty road: note pulling, grinding or a soft pedal',
  },
  speed_control: {
    question: 'Has it ever surged, or been slow to respond to the pedal?',
    check: 'In an empty lot, see that it slows as soon as you lift off the pedal',
  },
  stability_control: {
    question: 'Has the stability or traction light ever stayed on?',
    check: 'See that the stability light goes out after start, and stays out',
  },
  steering: {
    question: 'Has the steering ever gone heavy, stuck or been repaired?',
    check: 'At walking pace, turn fully both ways: note stiff spots or clunks',
  },
  structure: {
    question: 'Has it had rust, leaks or body repairs?',
    check: 'Standing beside the car, look for rust, uneven gaps and damp carpets',
  },
  suspension: {
    question: 'Have any shocks, springs or suspension arms been replaced?',
    check: 'Go slowly over a bump and listen for clunks or squeaks',
  },
  tires: {
    question: 'How old are the tires, and do they wear evenly?',
    check: 'While parked, look at each tire for cracks, bulges and uneven wear',
  },
  trailer_hitches: {
    question: 'What has it towed, and how often?',
    check: 'While parked, look at the hitch for rust, cracks or missing bolts',
  },
  visibility: {
    question: 'Has the windshield or sunroof ever cracked or leaked?',
    check: 'While parked, look for cracked glass and run the wipers and defroster',
  },
  wheels: {
    question: 'Has a wheel, bearing or lug nut been replaced?',
    check: 'Look for bent rims or missing nuts, and listen for a hum that rises with speed',
  },
} as const satisfies Record<CheckableComponent, { question: string; check: string }>;
