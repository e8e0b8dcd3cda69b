// Choices and facts that belong to this device.

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  haptics: boolean;
  incognito: boolean;
  customerHidden?: boolean;
  singleKeysOff?: boolean;
  /** The permission state whose banner the member has closed. */
  pushBannerClosed: PushPermission | null;
}

export type PushPermission = 'unknown' | 'undetermined' | 'granted' | 'denied' | 'unsupported';

export interface DeviceSlice {
  preferences: Preferences;
  pushPermission: PushPermission;
  inFront: boolean;
}

export const defaultDevice: DeviceSlice = {
  preferences: { theme: 'system', haptics: true, incognito: false, pushBannerClosed: null },
  pushPermission: 'unknown',
  inFront: true,
};
