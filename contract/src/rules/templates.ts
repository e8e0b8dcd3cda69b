// A template's variables: {{1}}, {{2}} or {{first_name}}.

const VARIABLE = /\{\{\s*(\w+)\s*\}\}/g;

/** In the order that values are given: numbers ascending, names as they first appear. */
export function templateVariableNames(body: string): string[] {
  const names = [...new Set(Array.from(body.matchAll(VARIABLE), (match) => match[1] ?? ''))];
  return names.every((name) => /^\d+$/.test(name)) ? names.sort((a, b) => Number(a) - Number(b)) : names;
}

/** A variable with no value stays as written, for previews. */
export function fillTemplate(body: string, values: readonly string[]): string {
  const names = templateVariableNames(body);
  return body.replace(VARIABLE, (written, name: string) => values[names.indexOf(name)] || written);
}

/** The provider knows a variable only in lower case and without spaces inside its braces. */
export function tidyVariables(body: string): string {
  return body.replace(VARIABLE, (_, name: string) => `{{${name.toLowerCase()}}}`);
}

/** Braces around anything else, such as {{first name}}, would reach the customer as they are. */
export function hasStrayBraces(body: string): boolean {
  return /\{\{|\}\}/.test(body.replace(VARIABLE, ' '));
}
