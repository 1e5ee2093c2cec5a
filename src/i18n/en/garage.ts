export const garage = {
  saveLabel: 'Save to Garage',
  savedLabel: 'Saved in Garage',
  saveOutcome: {
    saved: 'Saved to your Garage',
    duplicate: 'This car is already in your Garage',
    full: 'Your Garage is full at {{limit}} cars. Delete one to save this car.',
  },
} as const;
