// A refusal in the Graph API's own form.

export class Refusal extends Error {
  constructor(
    readonly code: number,
    message: string,
    readonly subcode?: number,
    readonly status: number = code === 190 ? 401 : 400,
  ) {
    super(message);
  }

  toBody(): object {
    const { code, message, subcode } = this;
    return {
      error: {
        message: `(#${code}) ${message}`,
        type: 'OAuthException',
        code,
        error_subcode: subcode,
        fbtrace_id: 'standin',
      },
    };
  }
}

export function unknownObject(id: string): Refusal {
  return new Refusal(100, `Object with ID '${id}' does not exist, or cannot be loaded with this token`, 33);
}
