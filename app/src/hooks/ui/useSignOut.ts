// Signing out, which asks first if that would lose unsent messages.
import { confirm } from '../../components/ui/confirm';
import { t } from '../../locales';
import { toast } from '../../services/toast';
import { account } from '../../stores/client';
import { useUnsentCount } from '../../stores/selectors';

export function useSignOut(): () => Promise<void> {
  const count = useUnsentCount();
  return async () => {
    const question = {
      title: t('account.signOut.title', { count }),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
      destructive: true,
    };
    if (count === 0 || (await confirm(question))) await account.signOut().catch(toast.failure);
  };
}
