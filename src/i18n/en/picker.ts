export const picker = {
  title: 'Look up a car',
  intro: 'No VIN? You still get recalls, complaints, crash ratings and fuel cost for the model.',
  submit: 'See the report',
  loading: 'Loading…',
  offline: "You're offline. This list loads when you're back online.",
  optional: '(optional)',
  year: {
    label: 'Year',
    placeholder: 'Choose a year',
    empty: 'No years listed',
    failed: "The years didn't load.",
  },
  make: {
    label: 'Make',
    placeholder: 'Choose a make',
    empty: 'No makes listed for this year',
    failed: "The makes didn't load.",
  },
  model: {
    label: 'Model',
    placeholder: 'Choose a model',
    empty: 'No models listed for this year',
    failed: "The models didn't load.",
  },
  trim: {
    label: 'Trim',
    placeholder: 'Any trim',
    empty: 'No trims listed',
    failed: "The trims didn't load. You can go on without one.",
  },
} as const;
