// The settings that features read. The command line builds them from the environment.

export interface Config {
  /** Where the server is reached, without a trailing slash. */
  publicUrl: string;
  secretKey: string;
  metaAppSecret: string | null;
  /** Null means one derived from the secret key. */
  metaVerifyToken: string | null;
  /** Fastify's `trustProxy`: whose forwarded client addresses to believe. */
  trustProxy: string | false;
  /** Addresses, or `@domain`s, that may create a workspace. Null means those who own one. */
  workspaceCreators: string[] | 'anyone' | null;
  /** The exported web app, or null to serve only the API. */
  webRoot: string | null;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}

/** These hold only where anyone may create a workspace. */
export const OPEN_SERVER_LIMITS = { workspacesPerOwner: 10, invitationsPerDay: 300, fileGigabytes: 1 };

export function isOnLoopback(url: string): boolean {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
}
