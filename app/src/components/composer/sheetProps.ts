// The composer's sheets, and what each is handed.
import type { ContactCard, Template } from '@team-inbox/contract';
import type { ComposerState } from '../../hooks/chat/useComposer';

export type ComposerSheet =
  | 'attach'
  | 'quickReplies'
  | 'templates'
  | 'schedule'
  | 'place'
  | { card: ContactCard | null }
  | { template: Template };

export interface ComposerSheetProps {
  composer: ComposerState;
  onClose: () => void;
}
