import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { DeviceServices } from '../services';
import { createNativeAccountServices } from './account';
import { createNativeCoreServices } from './core';
import { createNativeHealthServices } from './health';
import { createNativeVideoServices } from './video';

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence(createAsyncStorage('auth'));
}

export function createNativeServices(): DeviceServices {
  return {
    ...createNativeCoreServices(),
    ...createNativeAccountServices(),
    ...createNativeHealthServices(),
    ...createNativeVideoServices(),
  };
}
