import {createContext, use, type Context} from 'react';
import type {PhoneServices} from './phoneServices';
import type {WatchServices} from './watchServices';

export const WatchServicesContext = createContext<WatchServices | null>(null);
export const PhoneServicesContext = createContext<PhoneServices | null>(null);

function useServices<Services>(context: Context<Services | null>): Services {
  const services = use(context);
  if (services === null) {
    throw new Error('useServices requires a services provider above it');
  }
  return services;
}

export const useWatchServices = () => useServices(WatchServicesContext);
export const usePhoneServices = () => useServices(PhoneServicesContext);
