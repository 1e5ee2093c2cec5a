const DEFAULT_SETTINGS = {
  milesPerYear: 12_000,
  priceOverride: null,
  electricityPriceOverride: null,
  units: 'us',
  theme: 'dark',
  location: null,
  radiusMiles: 50,
};

/** Stores `state` before the app first starts. A reload keeps what the app has stored since. */
export function seedStorage(page, key, state) {
  return page.addInitScript(
    ([storageKey, text]) =>
      localStorage.getItem(storageKey) ?? localStorage.setItem(storageKey, text),
    [key, JSON.stringify({ version: 1, state })],
  );
}

export function seedSettings(page, settings) {
  return seedStorage(page, 'lotlantern.settings', { ...DEFAULT_SETTINGS, ...settings });
}
