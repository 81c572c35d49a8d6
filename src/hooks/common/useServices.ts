import { use } from 'react';
import { type Services, ServicesContext } from '../../context/ServicesContext';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext ancestor');
  }
  return services;
}
