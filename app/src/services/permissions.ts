// The one door for a device permission: asking, remembering a refusal, and explaining it.
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { t } from '../locales';
import { toast } from './toast';

export type Permission = 'camera' | 'contacts' | 'location' | 'microphone';

export class PermissionDenied extends Error {
  constructor(readonly permission: Permission) {
    super(t(`chat.permission.${permission}`));
  }
}

/** Which permissions were refused when last asked for. */
export const useDeniedPermissions = create<Partial<Record<Permission, boolean>>>(() => ({}));

export function requireGranted(permission: Permission, { granted }: { granted: boolean }): void {
  useDeniedPermissions.setState({ [permission]: !granted });
  if (!granted) throw new PermissionDenied(permission);
}

export function howToAllow(): string {
  return t(Platform.OS === 'web' ? 'chat.permission.inBrowser' : 'chat.permission.inSettings');
}

/** Like `toast.failure`, but a refused permission says how to allow it. */
export function explainFailure(error: unknown): void {
  if (!(error instanceof PermissionDenied)) {
    toast.failure(error);
    return;
  }
  const settings = { label: t('chat.permission.open'), onPress: () => void Linking.openSettings() };
  toast.error(error.message, { detail: howToAllow(), action: Platform.OS === 'web' ? undefined : settings });
}
