import { useMutation } from '@tanstack/react-query';
import { ApiError, type FailureKind, toApiError } from '../api/ApiError';
import { buildPostalResource } from '../api/postal';
import { t } from '../i18n';
import { buildPostalLocation, parsePostalCode } from '../services/listings/searchLocation';
import { updateSettings } from '../store/settingsStore';
import { downloadResource } from './resourceQuery';
import { useServices } from './useServices';

const ERROR_KEYS = {
  invalid: 'malformed',
  not_found: 'unknown',
  offline: 'offline',
  unreachable: 'failed',
  timeout: 'failed',
  failed: 'failed',
} as const satisfies Record<FailureKind, string>;

interface PostalLocation {
  isPending: boolean;
  /** The message for the field. */
  error: string | null;
  submit(text: string): void;
  clearError(): void;
}

/** Resolves a typed ZIP code and stores it as the search location. */
export function usePostalLocation(onStored?: () => void): PostalLocation {
  const services = useServices();
  const { isPending, error, mutate, reset } = useMutation({
    networkMode: 'always',
    async mutationFn(text: string) {
      const postalCode = parsePostalCode(text);
      if (!postalCode) throw new ApiError('invalid');
      const place = await downloadResource(services, buildPostalResource(postalCode));
      if (await updateSettings({ location: buildPostalLocation(place) })) onStored?.();
    },
  });

  return {
    isPending,
    error: error && t(`listings.postal.${ERROR_KEYS[toApiError(error).kind]}`),
    submit: mutate,
    clearError: reset,
  };
}
