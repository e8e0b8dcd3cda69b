// Asks for, or changes, the member's own name.
import { api, type Member } from '@team-inbox/contract';
import type { ReactNode } from 'react';
import { t } from '../locales';
import { call } from '../services/call';
import { RenameSheet } from './ui';

export function NameSheet({ me, onClose }: { me: Member; onClose: () => void }): ReactNode {
  return (
    <RenameSheet
      title={t(me.has_name ? 'account.name.change' : 'account.name.ask')}
      label={t('account.name.label')}
      hint={t('account.name.hint')}
      name={me.has_name ? me.display_name : ''}
      onSave={(display_name) => call(api.updateMember, { params: { id: me.id }, body: { display_name } })}
      onClose={onClose}
    />
  );
}
