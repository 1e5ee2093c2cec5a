import { createContext, useContext } from 'react';
import type { AppServices } from '../services/AppServices';
import type { ResponseCache } from '../services/storage/responseCache';

export interface Services extends AppServices {
  responseCache: ResponseCache;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
