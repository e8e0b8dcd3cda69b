// A person's standing in a workspace. Anyone can choose any name, so an invitation shows its sender's address.
import type { OwnWorkspace } from '@team-inbox/contract';
import { t } from '../locales';

export function membershipLine({ role, status, invited_by }: OwnWorkspace): string {
  const roleName = t(`common.role.${role}`);
  if (status !== 'invited') return roleName;
  return invited_by
    ? t('account.welcome.invitedBy', {
        role: roleName,
        name: invited_by.display_name,
        email: invited_by.email,
      })
    : t('account.welcome.invited', { role: roleName });
}
