// Words for the checks that have no message of their own. Zod's are written for programmers.
import type { z } from 'zod';

type Bound = 'at least' | 'at most' | 'above' | 'below';

const EXPECTED: Record<string, string> = {
  number: 'Enter a number',
  int: 'Enter a whole number',
  string: 'This must be text',
  boolean: 'This must be true or false',
  array: 'This must be a list',
};
const NOT_VALID = 'This is not valid';

function outOfRange(origin: string, bound: Bound, limit: number | bigint): string {
  if (origin === 'string') return `Use ${bound} ${limit} characters`;
  return origin === 'array' ? `The list must have ${bound} ${limit}` : `The number must be ${bound} ${limit}`;
}

export const plainProblem: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'too_big':
      return outOfRange(issue.origin, issue.inclusive === false ? 'below' : 'at most', issue.maximum);
    case 'too_small':
      if (issue.minimum === 1 && typeof issue.input !== 'number') return 'This cannot be empty';
      return outOfRange(issue.origin, issue.inclusive === false ? 'above' : 'at least', issue.minimum);
    case 'invalid_type':
      return issue.input === undefined ? 'This is required' : (EXPECTED[issue.expected] ?? NOT_VALID);
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}`;
    default:
      return NOT_VALID;
  }
};
