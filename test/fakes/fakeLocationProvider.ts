const AUSTIN_COORDINATES = { lat: 30.24567, lng: -97.76891 };

/** `promptAnswer` is what the shopper chooses in the system prompt. */
export function createFakeLocationProvider({
  permission = 'undetermined',
  promptAnswer = 'granted',
  coordinates = AUSTIN_COORDINATES,
} = {}) {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    }),
    getCoordinates: jest.fn(async () => coordinates),
  };
}
