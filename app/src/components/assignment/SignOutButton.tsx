// Signing out of the last device sets a member off, so it asks what becomes of their waiting chats.
import { api, type Member } from '@team-inbox/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useConnection } from '../../hooks/selectors';
import { useSignOut } from '../../hooks/ui/useSignOut';
import { t } from '../../locales';
import { call } from '../../services/call';
import { confirm } from '../../services/confirm';
import { toast } from '../../services/toast';
import { errorText } from '../../utils/errorText';
import { Button } from '../ui';
import { LeavingSheet } from './LeavingSheet';

/** With no answer it asks nothing, and colleagues cover the chats. */
async function chatsLeftWaiting({ id }: Member): Promise<number> {
  const held = await call(api.memberHoldings, { params: { id } }).catch(() => undefined);
  if (!held?.waiting_chats || held.sign_ins <= 1) return held?.waiting_chats ?? 0;
  // The other sign-in may be a forgotten one.
  const goesOff = await confirm({
    title: t('account.signOut.elsewhere.title'),
    message: t('account.signOut.elsewhere.message', { count: held.waiting_chats }),
    confirmLabel: t('account.signOut.elsewhere.confirm'),
    cancelLabel: t('account.signOut.elsewhere.cancel'),
  });
  if (goesOff)
    await call(api.updateMember, { params: { id }, body: { availability: 'off' } }).catch((error) =>
      toast.error(errorText(error)),
    );
  return 0;
}

export function SignOutButton({ me }: { me: Member }): ReactNode {
  const signOut = useSignOut();
  const offline = useConnection() === 'offline';
  const [checking, setChecking] = useState(false);
  const [waiting, setWaiting] = useState(0);
  const label = t('account.signOut.label');

  async function start(): Promise<void> {
    setChecking(true);
    const count = offline || me.availability === 'off' ? 0 : await chatsLeftWaiting(me);
    setChecking(false);
    setWaiting(count);
    if (count === 0) await signOut();
  }

  return (
    <>
      <Button kind="secondary" icon={LogOut} label={label} loading={checking} onPress={start} />
      {waiting > 0 && (
        <LeavingSheet
          member={me}
          count={waiting}
          confirmLabel={label}
          onConfirm={signOut}
          onClose={() => setWaiting(0)}
        />
      )}
    </>
  );
}
