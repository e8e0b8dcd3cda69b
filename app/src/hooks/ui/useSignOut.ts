// Signing out, which asks first if that would lose unsent messages or drafts.

import { t } from '../../locales';
import { account } from '../../services/client';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';

export function useSignOut(): () => Promise<void> {
  return async () => {
    const count = await account.countUnsent();
    const question = {
      title: t('account.signOut.title', { count }),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
      destructive: true,
    };
    if (count === 0 || (await confirm(question))) await account.signOut().catch(toast.failure);
  };
}
