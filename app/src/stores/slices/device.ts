// Choices and facts that belong to this device.

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  haptics: boolean;
  incognito: boolean;
}

export type PushPermission = 'unknown' | 'undetermined' | 'granted' | 'denied' | 'unsupported';

export interface DeviceSlice {
  preferences: Preferences;
  pushPermission: PushPermission;
  inFront: boolean;
}

export const defaultDevice: DeviceSlice = {
  preferences: { theme: 'system', haptics: true, incognito: false },
  pushPermission: 'unknown',
  inFront: true,
};
