// The English wording, one file per area.
import { account } from './account';
import { common } from './common';
import { inbox } from './inbox';
import { settings } from './settings';

export const en = {
  account,
  common,
  settings,
  inbox,
};
