// Choices as plain text, for chats whose channel cannot show them as buttons.

export function withNumberedChoices(body: string, choices: readonly { title: string }[]): string {
  if (choices.length === 0) return body;
  return `${body}\n\n${choices.map(({ title }, index) => `${index + 1}. ${title}`).join('\n')}`;
}

export function titlesFit(
  choices: readonly { title: string }[],
  maxCount: number,
  maxChars: number,
): boolean {
  const titles = new Set(choices.map(({ title }) => title));
  return (
    choices.length > 0 &&
    choices.length <= maxCount &&
    titles.size === choices.length &&
    choices.every(({ title }) => title.length <= maxChars)
  );
}
