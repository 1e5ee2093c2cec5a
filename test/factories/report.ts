export const VIN = '5N1AT2MV0HC800123';

export const VEHICLE = {
  year: 2017,
  make: 'Nissan',
  model: 'Rogue',
  trim: 'SV',
  powertrain: 'gasoline',
  bodyStyle: 'suv',
  driveType: 'awd',
  displacementLiters: 2.5,
  cylinderCount: 4,
};

const buildSection = (fields) => ({
  fetchedAt: new Date().toISOString(),
  isModelMatched: true,
  searchedNames: ['Rogue'],
  ...fields,
});

const buildVinResponse = (fields = {}) => ({
  ...VEHICLE,
  fetchedAt: new Date().toISOString(),
  ...fields,
});

export const buildRecall = (fields = {}) => ({
  campaignId: '21V000001',
  component: 'Electrical system: wiring',
  componentCategory: 'electrical_system',
  summary: 'Water can reach a harness connector and corrode it.',
  consequence: 'The connector can overheat.',
  remedy: 'Dealers replace the connector for free.',
  reportDate: '2021-04-21',
  isDoNotDrive: false,
  isParkOutside: false,
  isAftermarket: false,
  variantNames: [],
  ...fields,
});

export const buildRecallsResponse = (fields = {}) =>
  buildSection({ recalls: [buildRecall()], ...fields });

export const buildComplaint = (fields = {}) => ({
  id: '11000001',
  component: 'engine',
  components: ['engine'],
  summary: 'The engine stalled at a red light.',
  incidentDate: '2024-03-10',
  filedDate: '2024-03-14',
  crash: false,
  fire: false,
  injuries: 0,
  deathCount: 0,
  ...fields,
});

export const buildComplaintsResponse = (fields = {}) =>
  buildSection({
    totalCount: 612,
    filteredCount: 612,
    componentCounts: [
      { component: 'forward_collision_avoidance', count: 190 },
      { component: 'electrical_system', count: 121 },
      { component: 'power_train', count: 87 },
      { component: 'engine', count: 58 },
    ],
    severityCounts: { crash: 24, fire: 6, injury: 19, death: 0 },
    mayBeIncomplete: false,
    page: 1,
    hasNextPage: false,
    complaints: [buildComplaint()],
    ...fields,
  });

export const buildCrashRating = (fields = {}) => ({
  variantId: 1,
  label: 'SUV AWD',
  overall: 4,
  frontal: 4,
  side: 5,
  rollover: null,
  frontalDriver: 4,
  frontalPassenger: 3,
  sideDriver: 5,
  sidePassenger: 5,
  ...fields,
});

export const buildRatingsResponse = (fields = {}) =>
  buildSection({ variants: [buildCrashRating()], usesPre2011Scale: false, ...fields });

export const buildFuelEconomy = (fields = {}) => ({
  fuelVehicleId: '38001',
  label: 'AWD · 2.5L 4-cyl · CVT',
  city: 27,
  highway: 34,
  combined: 30,
  fuelType: 'regular',
  agencyAnnualCost: 1750,
  kwhPer100Miles: null,
  rangeMiles: null,
  plugIn: null,
  ...fields,
});

export const buildFuelResponse = (fields = {}) =>
  buildSection({
    configuration: buildFuelEconomy(),
    options: [{ fuelVehicleId: '38001', label: 'AWD · 2.5L 4-cyl · CVT' }],
    combinedRange: null,
    isHeavyDuty: false,
    prices: {
      regular: 3.5,
      midgrade: 4,
      premium: 4.5,
      diesel: 4.2,
      electricity: 0.15,
      naturalGas: 3,
    },
    ...fields,
  });

export const buildYearStat = (fields = {}) => ({
  year: 2017,
  complaintCount: 612,
  complaintStatus: 'ok',
  recallCount: 4,
  recallStatus: 'ok',
  earlyComplaintCount: 240,
  isEarlyWindowOpen: false,
  topComponent: 'engine',
  mayBeIncomplete: false,
  ...fields,
});

const COMPLAINT_COUNTS = [150, 221, 240, 262, 398, 452, 505, 612, 701, 318];

export const buildYearsResponse = (fields = {}) =>
  buildSection({
    years: COMPLAINT_COUNTS.map((complaintCount, index) =>
      buildYearStat({ year: 2010 + index, complaintCount, earlyComplaintCount: 100 + index }),
    ),
    ...fields,
  });

/** Registers a successful answer for `VIN` and each report section on the fake `api`. */
export function registerReport(api) {
  api.respondWith(`/vin/${VIN}`, buildVinResponse());
  api.respondWith('/recalls', buildRecallsResponse());
  api.respondWith('/complaints', buildComplaintsResponse());
  api.respondWith('/ratings', buildRatingsResponse());
  api.respondWith('/fuel', buildFuelResponse());
  api.respondWith('/years', buildYearsResponse());
}

/** Registers an unmatched answer for each report section on the fake `api`. */
export function registerUnmatchedReport(api) {
  const unmatched = { isModelMatched: false, searchedNames: [] };
  const noComplaints = { totalCount: 0, filteredCount: 0, componentCounts: [], complaints: [] };
  const years = [buildUncountedYearStat(2017, 'unmatched')];
  api.respondWith('/recalls', buildRecallsResponse({ ...unmatched, recalls: [] }));
  api.respondWith('/complaints', buildComplaintsResponse({ ...unmatched, ...noComplaints }));
  api.respondWith('/ratings', buildRatingsResponse({ ...unmatched, variants: [] }));
  api.respondWith('/fuel', buildFuelResponse({ ...unmatched, configuration: null, options: [] }));
  api.respondWith('/years', buildYearsResponse({ ...unmatched, years }));
}

/** A year whose complaint count is not `ok`: 0 for `no_data`, and null otherwise. */
export const buildUncountedYearStat = (year, complaintStatus) => {
  const count = complaintStatus === 'no_data' ? 0 : null;
  return buildYearStat({
    year,
    complaintStatus,
    complaintCount: count,
    earlyComplaintCount: count,
    topComponent: null,
    ...(complaintStatus === 'no_data' && { recallStatus: 'no_data', recallCount: 0 }),
  });
};

export const buildElectricEconomy = (fields = {}) =>
  buildFuelEconomy({
    fuelType: 'electricity',
    city: 141,
    highway: 127,
    combined: 134,
    agencyAnnualCost: 550,
    kwhPer100Miles: 25,
    rangeMiles: 353,
    ...fields,
  });

export const buildPlugInEconomy = (fields = {}) =>
  buildFuelEconomy({
    kwhPer100Miles: 40,
    plugIn: { electricShare: 0.6, combinedMpge: 82, electricRangeMiles: 32 },
    ...fields,
  });

/** Answers /complaints with `totalCount` numbered complaints, in pages of `pageSize`. */
export function registerComplaintPages(api, totalCount, pageSize = 25) {
  api.respondWith('/complaints', ({ page }) => {
    const start = (page - 1) * pageSize;
    const complaints = Array.from({ length: Math.min(pageSize, totalCount - start) }, (_, index) =>
      buildComplaint({
        id: String(start + index),
        summary: `Complaint number ${start + index + 1}`,
      }),
    );
    return buildComplaintsResponse({
      totalCount,
      filteredCount: totalCount,
      page: Number(page),
      hasNextPage: start + pageSize < totalCount,
      complaints,
    });
  });
}
