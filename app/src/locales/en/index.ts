// The English wording, one file per area.
import { common } from './common';
import { inbox } from './inbox';

export const en = {
  common,
  inbox,
};
