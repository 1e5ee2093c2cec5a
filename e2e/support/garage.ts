import { seedStorage } from './storage';

/** Sample cars of the dev API, as `/vin` decodes them. */
export const CARS = {
  rogue: {
    vin: '5N1AT2MV0HC800123',
    year: 2017,
    make: 'Nissan',
    model: 'Rogue',
    trim: 'SV',
    bodyStyle: 'suv',
    driveType: 'awd',
  },
  civic: { year: 2018, make: 'Honda', model: 'Civic', bodyStyle: 'sedan' },
  focus: {
    vin: '1FADP3K24EL273905',
    year: 2014,
    make: 'Ford',
    model: 'Focus',
    bodyStyle: 'hatchback',
  },
  pickup: { year: 2018, make: 'Ford', model: 'F-150', bodyStyle: 'pickup' },
  tesla: {
    vin: '5YJ3E1EB0MF931572',
    year: 2021,
    make: 'Tesla',
    model: 'Model 3',
    powertrain: 'electric',
    bodyStyle: 'sedan',
  },
  accord: {
    vin: '1HGCM56706A084215',
    year: 2006,
    make: 'Honda',
    model: 'Accord',
    bodyStyle: 'sedan',
  },
  mazda: {
    vin: 'JM1GL1VM9M1604718',
    year: 2021,
    make: 'Mazda',
    model: 'Mazda6',
    bodyStyle: 'sedan',
  },
  mclaren: {
    vin: 'SBM14FCA4LW004318',
    year: 2020,
    make: 'McLaren',
    model: '720S',
    bodyStyle: 'coupe',
  },
  mercedes: {
    vin: 'WDC0J6EB8KF586127',
    year: 2019,
    make: 'Mercedes-Benz',
    model: 'GLC-Class',
    trim: 'AMG GLC43 4MATIC Coupe',
    bodyStyle: 'suv',
  },
};

export function buildEntry(query, fields = {}) {
  return {
    id: query.vin ?? `${query.year} ${query.make} ${query.model}`.toLowerCase(),
    query,
    note: '',
    price: null,
    mileage: null,
    savedAt: new Date().toISOString(),
    lastRecallCount: null,
    lastCheckedAt: null,
    hasNewRecall: false,
    ...fields,
  };
}

export function seedGarage(page, entries) {
  return seedStorage(page, 'lotlantern.garage', { entries });
}

export async function openComparison(page, entries) {
  await seedGarage(page, entries);
  const names = ['first', 'second', 'third'];
  const parameters = new URLSearchParams(entries.map(({ id }, index) => [names[index], id]));
  await page.goto(`/compare?${parameters}`);
}

/** Drags the card with `title` to the left, far enough to open its Delete action. */
export async function swipeCard(page, title) {
  const { x, y, height } = await page.getByText(title, { exact: true }).boundingBox();
  await page.mouse.move(x + 140, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
