import {
  buildComplaintsResource,
  buildFuelResource,
  buildRatingsResource,
  buildRecallsResource,
} from '../api/report';
import type { ComparedCar } from '../services/compare/comparison';
import type { GarageEntry } from '../services/garage/garageEntry';
import { findOldestSavedAt, useResource } from './useResource';

export type ComparedEntries = [GarageEntry, GarageEntry, GarageEntry?];

interface ComparedCars {
  cars: ComparedCar[];
  /** The oldest date among the sections that show a saved copy. */
  savedAt: string | null;
  isRefreshing: boolean;
  retryAll: () => void;
}

function useCar(entry: GarageEntry) {
  return {
    entry,
    recalls: useResource(buildRecallsResource(entry.query)),
    complaints: useResource(buildComplaintsResource(entry.query)),
    ratings: useResource(buildRatingsResource(entry.query)),
    fuel: useResource(buildFuelResource(entry.query)),
  };
}

export function useComparedCars([first, second, third]: ComparedEntries): ComparedCars {
  // `useQueries` is not used: it needs distinct keys, and two cars of one model share theirs.
  const cars = [useCar(first), useCar(second), useCar(third ?? second)].slice(0, third ? 3 : 2);
  const sections = cars.flatMap((car) => [car.recalls, car.complaints, car.ratings, car.fuel]);
  const readySections = sections.filter((section) => section.status === 'ready');
  return {
    cars,
    savedAt: findOldestSavedAt(sections),
    isRefreshing: readySections.some(({ isRefreshing }) => isRefreshing),
    retryAll: () => sections.forEach(({ retry }) => retry()),
  };
}
