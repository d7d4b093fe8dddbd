import './preview/previewGlobals';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { create } from 'zustand';

import { App } from '../src/App';
import type { FakeServices } from './fakes/createFakeServices';
import type { FakeDevice } from './fakes/fakeDevice';
import { DevicePanel } from './preview/DevicePanel';
import { PhoneFrame } from './preview/PhoneFrame';
import { loadPreviewDevice, savePreviewDevice } from './preview/previewDevice';
import { createPreviewServices } from './preview/previewServices';
import { TextScaler } from './preview/TextScaler';
import { createScenarioDevice } from './scenario';

const DEVELOPMENT_API_URL = 'http://localhost:8000';

type Launch = { index: number; device: FakeDevice; services: FakeServices };

function createLaunch(index: number, device: FakeDevice, apiUrl: string | null): Launch {
  window.fakeDevice = device;
  return { index, device, services: createPreviewServices(device, apiUrl) };
}

const useLaunch = create(() => createLaunch(0, loadPreviewDevice(), DEVELOPMENT_API_URL));

window.launchScenario = async (scenario, apiUrl = DEVELOPMENT_API_URL) => {
  const device = await createScenarioDevice(scenario);
  useLaunch.setState(({ index }) => createLaunch(index + 1, device, apiUrl));
};
window.restartApp = () => useLaunch.setState(({ index }) => ({ index: index + 1 }));
window.addEventListener('pagehide', () => savePreviewDevice(window.fakeDevice));

function Preview(): ReactNode {
  const { index, device, services } = useLaunch();
  return (
    <>
      <PhoneFrame panel={<DevicePanel device={device} />}>
        <App key={index} services={services} />
      </PhoneFrame>
      <TextScaler device={device} />
    </>
  );
}

// A phone detaches the tabs that are not selected. On the web, that is off by default.
enableScreens();
registerRootComponent(Preview);
