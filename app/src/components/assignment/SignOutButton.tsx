// Signing out of the last device sets a member off, so it asks what becomes of their waiting chats.
import { api, type Member } from '@team-inbox/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useConnection } from '../../hooks/selectors';
import { useSignOut } from '../../hooks/ui/useSignOut';
import { t } from '../../locales';
import { call } from '../../services/call';
import { Button } from '../ui';
import { LeavingSheet } from './LeavingSheet';

/** With no answer it asks nothing, and colleagues cover the chats. */
async function chatsLeftWaiting({ id }: Member): Promise<number> {
  const held = await call(api.memberHoldings, { params: { id } }).catch(() => undefined);
  return held && held.sign_ins <= 1 ? held.waiting_chats : 0;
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
