// The English wording, one file per area.
import { account } from './account';
import { assignment } from './assignment';
import { bots } from './bots';
import { chat } from './chat';
import { common } from './common';
import { inbox } from './inbox';
import { settings } from './settings';

export const en = {
  account,
  assignment,
  chat,
  common,
  bots,
  settings,
  inbox,
};
