// The English wording, one file per area.
import { account } from './account';
import { assignment } from './assignment';
import { assignmentLog } from './assignmentLog';
import { bots } from './bots';
import { broadcasts } from './broadcasts';
import { chat } from './chat';
import { common } from './common';
import { contacts } from './contacts';
import { departments } from './departments';
import { hours } from './hours';
import { inbox } from './inbox';
import { notifications } from './notifications';
import { removals } from './removals';
import { reports } from './reports';
import { routing } from './routing';
import { settings } from './settings';
import { snooze } from './snooze';
import { team } from './team';
import { templates } from './templates';
import { triage } from './triage';
import { workload } from './workload';

export const en = {
  account,
  assignment,
  assignmentLog,
  departments,
  snooze,
  notifications,
  removals,
  routing,
  team,
  workload,
  hours,
  reports,
  chat,
  common,
  contacts,
  templates,
  broadcasts,
  bots,
  settings,
  inbox,
  triage,
};
