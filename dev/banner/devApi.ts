import type { AxiosInstance } from 'axios';

// The dev server's own routes, which are not in the production OpenAPI file.

export const FAULT_SOURCES = ['vin', 'recalls', 'complaints', 'ratings', 'fuel'] as const;

export type Fault = 'none' | 'delay' | 'error' | 'empty';
export type Faults = Record<(typeof FAULT_SOURCES)[number], Fault>;

export interface Sample {
  vin: string;
  title: string;
  description: string;
}

export async function fetchSamples(client: AxiosInstance): Promise<Sample[]> {
  return (await client.get<{ samples: Sample[] }>('/dev/samples')).data.samples;
}

export async function fetchFaults(client: AxiosInstance): Promise<Faults> {
  return (await client.get<Faults>('/dev/faults')).data;
}

export async function updateFaults(client: AxiosInstance, faults: Faults): Promise<Faults> {
  return (await client.put<Faults>('/dev/faults', faults)).data;
}
