// The English wording, one file per area.
import { common } from './common';

export const en = {
  common,
};
