// Meta's error codes, sorted by what to do next and put into words for agents.
import type { ChannelKind } from '@team-inbox/contract';
import type { FailureClass } from '../messaging';
import { type Fields, fieldsOf, labelOf, numberOf } from './loose';
import { SEE_SUPPORT } from './notices';

interface Failure {
  failure: FailureClass;
  message: string;
}

/** A code, or `code/subcode`, which wins over the bare code. */
type Row = [codes: (number | string)[], failure: FailureClass, message: string];

const OUTAGE = 'Meta is having trouble at the moment.';
const THROTTLED = 'Meta asked us to slow down.';
const EXPIRED = 'Meta refused the credential: it is wrong, expired or revoked.';
const NO_PERMISSION = 'The credential lacks a permission that messaging needs.';
const WINDOW = 'More than 24 hours have passed since the customer last wrote.';
const RESTRICTED = `Meta has restricted this account for breaking its policies. ${SEE_SUPPORT}`;
const BAD_FILE = 'Meta could not use this file. Try another format or a smaller file.';
const UNKNOWN_ID = 'Meta does not know this id, or the credential has no access to it.';
const PERMISSION_CODES = Array.from({ length: 100 }, (_, offset) => 200 + offset);

const WHATSAPP: Row[] = [
  [[1, 2, 131000, 131016, 133004], 'retry', OUTAGE],
  [[131057], 'retry', 'This number is under maintenance at Meta.'],
  [[4, 80007, 130429], 'retry', THROTTLED],
  [[131056], 'retry', 'Too many messages went to this customer in a short time.'],
  [['100/33'], 'rejected', UNKNOWN_ID],
  [[131021], 'rejected', 'A number cannot send a message to itself.'],
  [[131026], 'rejected', 'This person cannot be reached on WhatsApp.'],
  [[131030], 'rejected', 'This is a test number, and the customer is not on its list of recipients.'],
  [[131049], 'rejected', 'Meta is limiting marketing messages to this person. Wait at least 24 hours.'],
  [[131050], 'marketing_stopped', 'This person has stopped marketing messages from you.'],
  [[130472], 'rejected', 'Meta is keeping marketing messages from this person as part of an experiment.'],
  [[130497], 'rejected', 'This account may not write to people in that country.'],
  [[131051], 'rejected', 'WhatsApp does not support this kind of message.'],
  [[131052, 131053], 'rejected', BAD_FILE],
  [[131062], 'rejected', 'This template needs the customer’s phone number, which they have not shared.'],
  [[131020, 131041], 'rejected', 'This message cannot go to that group.'],
  [[132005], 'rejected', 'The template is too long once its values are filled in.'],
  [[132007], 'rejected', 'The template’s values break WhatsApp’s policies.'],
  [[132018], 'rejected', 'WhatsApp refused one of the template’s values.'],
  [['100/2388299'], 'rejected', 'A template cannot start or end with a variable.'],
  [['100/2388293'], 'rejected', 'The template has too many variables for its length. Add more words.'],
  [[132000], 'template', 'The number of values does not match the template.'],
  [[132001], 'template', 'The template does not exist, or is not approved, in that language.'],
  [[132012], 'template', 'The values are not in the format that the template needs.'],
  [[132015], 'template', 'Meta has paused this template because of its low quality.'],
  [[132016], 'template', 'Meta has disabled this template because of its low quality.'],
  [[131063], 'template', 'Marketing templates are switched off for this account.'],
  [[0, 190], 'credential', EXPIRED],
  [[3, 10, 131005, ...PERMISSION_CODES], 'credential', NO_PERMISSION],
  [[33, 133010, 131045], 'credential', 'This number is deleted or not registered with WhatsApp.'],
  [[368, 131031], 'blocked', RESTRICTED],
  [
    [131042],
    'blocked',
    'The payment method of this WhatsApp account needs attention. Correct it in WhatsApp Manager.',
  ],
  [
    [131048],
    'blocked',
    'Meta is limiting this number because people reported its messages as spam. Send fewer marketing messages.',
  ],
  [
    [131064],
    'blocked',
    'Meta is limiting this account because of how its templates were categorised. Review them in WhatsApp Manager.',
  ],
  [
    [131037],
    'blocked',
    'Meta must approve this number’s display name first. Submit one in WhatsApp Manager.',
  ],
  [[131047], 'window_closed', `${WINDOW} Send a template instead.`],
];

const MESSENGER: Row[] = [
  // Messenger can give this code for a message that it has sent.
  [[1], 'uncertain', OUTAGE],
  [[2], 'retry', OUTAGE],
  [[4, 17, 32, 613, 80006], 'retry', THROTTLED],
  [['100/33'], 'rejected', UNKNOWN_ID],
  [['100/2018001'], 'rejected', 'Meta does not know this customer.'],
  [['100/2018008', '100/2018047', '100/2018109'], 'rejected', BAD_FILE],
  [[551, '200/1545041', '10/2018108'], 'rejected', 'This person is not available at the moment.'],
  [['10/2018300'], 'rejected', 'Another app is in control of this chat.'],
  [[190], 'credential', EXPIRED],
  [[10, 200], 'credential', NO_PERMISSION],
  [[368, '10/1893063'], 'blocked', RESTRICTED],
  [['10/2018278', '10/2534022'], 'window_closed', WINDOW],
];

function byCode(rows: Row[]): Map<string, Failure> {
  return new Map(
    rows.flatMap(([codes, failure, message]) =>
      codes.map((code) => [`${code}`, { failure, message }] as const),
    ),
  );
}

const KNOWN = { whatsapp: byCode(WHATSAPP), facebook: byCode(MESSENGER), instagram: byCode(MESSENGER) };

export function knownFailure(kind: ChannelKind, error: Fields): Failure | undefined {
  const code = numberOf(error.code);
  return KNOWN[kind].get(`${code}/${numberOf(error.error_subcode)}`) ?? KNOWN[kind].get(`${code}`);
}

/** For a code with no words of ours, Meta's own explanation says the most. */
export function unlistedFailure(error: Fields): Failure {
  const reason = labelOf(error.error_user_msg ?? fieldsOf(error.error_data).details ?? error.message, 300);
  return { failure: 'rejected', message: reason ? `Meta refused it: ${reason}` : 'Meta refused it.' };
}
