export const settings = {
  groups: { fuel: 'Fuel cost', listings: 'Cars for sale', app: 'App' },
  nationalAverage: 'National average',
  useNationalAverage: 'Use the national average',
  milesPerYear: {
    title: { us: 'Miles a year', metric: 'Kilometers a year' },
    field: { us: 'Miles you drive in a year', metric: 'Kilometers you drive in a year' },
    value: { us: '{{value}}', metric: '{{value}}' },
    hint: 'Reports and comparisons use this to estimate what fuel will cost.',
  },
  priceOverride: {
    title: { us: 'Fuel price', metric: 'Fuel price' },
    field: { us: 'Price per gallon', metric: 'Price per liter' },
    value: { us: '{{value}} a gallon', metric: '{{value}} a liter' },
    hint: 'Replaces the national average for every grade of gasoline, and for diesel.',
  },
  electricityPriceOverride: {
    title: { us: 'Electricity price', metric: 'Electricity price' },
    field: { us: 'Price per kWh', metric: 'Price per kWh' },
    value: { us: '{{value}} a kWh', metric: '{{value}} a kWh' },
    hint: "For electric cars and plug-in hybrids. You'll find it on your electric bill.",
  },
  location: 'Location',
  radius: 'Search radius',
  units: { title: 'Units', us: 'US', metric: 'Metric' },
  theme: { title: 'Theme', dark: 'Dark', light: 'Light', automatic: 'Auto' },
  clearLookups: 'Clear recent lookups',
  lookupsCleared: 'Recent lookups cleared',
  noLookups: 'You have no recent lookups',
  about: {
    link: 'About and disclaimer',
    title: 'About',
    name: 'LotLantern',
    version: 'Version {{version}}',
    promise: 'Free, no account, no ads',
    disclaimerTitle: 'Before you rely on it',
    recallCaveat:
      "Recalls are listed by model year. We can't tell whether one car is affected or was repaired, so check its VIN with NHTSA or a dealer.",
    locationPrecision: { us: 'half a mile', metric: 'a kilometer' },
    privacyTitle: 'What leaves your phone',
    privacy: {
      vin: {
        title: 'A VIN you look up',
        text: 'It goes to our server, which neither stores nor logs it, and sends NHTSA only the part without the serial number.',
      },
      vehicle: {
        title: 'The car and your searches',
        text: 'Our server gets the year, make, model and version of the cars you look up or save, and asks NHTSA and EPA about them. It also gets your search words and filters.',
      },
      location: {
        title: 'Your rough location',
        text: 'Only to find cars for sale: your ZIP code, or your position rounded to about {{distance}}.',
      },
      links: {
        title: 'Pages you open',
        text: "A dealer's or an agency's page sees your visit, as it would in any browser.",
      },
      device: {
        title: 'Never your notes or pictures',
        text: "Notes, checklists and camera pictures are never sent to us. VINs are read on the phone by Google's ML Kit, which may send Google statistics about its own performance.",
      },
    },
    sourcesTitle: 'Data and credits',
    sources: {
      nhtsa: { title: 'NHTSA', text: 'VIN details, recalls, owner complaints and crash ratings' },
      epa: { title: 'EPA', text: 'Fuel economy and national fuel prices' },
      geoNames: { title: 'GeoNames', text: 'ZIP code locations, under CC BY 4.0' },
      fontAwesome: { title: 'Font Awesome', text: 'Icons by Fonticons, under CC BY 4.0' },
      license: { title: 'CC BY 4.0', text: 'The Creative Commons Attribution license' },
    },
    independence:
      'Cars for sale come from the dealers who list them. LotLantern is not affiliated with NHTSA or EPA.',
  },
} as const;
