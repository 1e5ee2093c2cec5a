import type { AxiosInstance } from 'axios';

/** A GET request, described as data so that hooks, prefetching and the device cache share it. */
export interface Resource<Data> {
  /** The path with its sorted query string: the query key, and the key in the device cache. */
  url: string;
  /** Whether the response is kept on the device for offline use. */
  isPersisted: boolean;
  /** Returns false for a response with failed parts, which is then never treated as fresh. */
  isComplete?(data: Data): boolean;
}

type Parameters = Record<string, string | number | null | undefined>;

/** Builds a canonical URL: parameters are sorted, and null, undefined and '' are omitted. */
export function buildUrl(path: string, parameters: Parameters = {}): string {
  const query = Object.keys(parameters)
    .sort()
    .flatMap((name) => {
      const value = parameters[name] ?? '';
      return value === '' ? [] : [`${name}=${encodeURIComponent(value)}`];
    })
    .join('&');
  return query ? `${path}?${query}` : path;
}

export async function fetchResource<Data>(
  client: AxiosInstance,
  resource: Resource<Data>,
): Promise<Data> {
  return (await client.get<Data>(resource.url)).data;
}
