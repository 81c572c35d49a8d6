import { createContext } from 'react';
import type { Backend } from '../db/backend';
import type { DeviceServices } from '../services';

export interface Services extends DeviceServices {
  backend: Backend;
}

export const ServicesContext = createContext<Services | null>(null);
