import type { ReactNode } from 'react';
import { AppRegistry, DevSettings, Platform } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Services } from '../../src/context/ServicesContext';
import { createAuthPersistence, createNativeServices } from '../../src/native';
import { getPorts } from '../config';
import { createEmulatorBackend } from '../emulatorBackend';
import { createFakeMediaStore } from '../media/fakeMediaStore';
import { UPLOAD_FAULT_LABELS, type UploadFault } from '../media/uploadFaults';
import { basePort, emulatorHost } from './settings.json';

const mediaStore = createFakeMediaStore();
for (const [fault, label] of Object.entries(UPLOAD_FAULT_LABELS)) {
  DevSettings.addMenuItem(`Uploads: ${label}`, () => mediaStore.setFault(fault as UploadFault));
}

const services: Services = {
  ...createNativeServices(),
  createMediaStore: () => mediaStore,
  backend: createEmulatorBackend(
    Platform.OS === 'ios' ? emulatorHost.ios : emulatorHost.android,
    getPorts(basePort),
    createAuthPersistence(),
  ),
};

function Root(): ReactNode {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
