import {
  createDeviceControls,
  type DeviceConditions,
  type DeviceControls,
} from '../../mobile/dev/device-controls';

const STORAGE_KEY = 'deviceConditions';

function readConditions(): Partial<DeviceConditions> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceConditions>;
}

/** Controls that survive a reload, and that the panel and the framed app share. */
export function createSharedControls(): DeviceControls {
  const controls = createDeviceControls(readConditions());
  controls.subscribe((conditions) => localStorage.setItem(STORAGE_KEY, JSON.stringify(conditions)));
  window.addEventListener('storage', ({ key }) => {
    if (key === STORAGE_KEY) controls.setState(readConditions());
  });
  return controls;
}
