// Signing out, which asks first if that would lose unsent messages or drafts.

import type { LeavingChoice } from '@team-inbox/contract';
import { t } from '../../locales';
import { account } from '../../services/client';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';

export function useSignOut(): (choice?: LeavingChoice) => Promise<void> {
  return async (choice) => {
    const count = await account.countUnsent();
    const question = {
      title: t('account.signOut.title', { count }),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
      destructive: true,
    };
    if (count === 0 || (await confirm(question))) await account.signOut(choice).catch(toast.failure);
  };
}
