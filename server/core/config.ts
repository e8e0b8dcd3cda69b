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
  /** Addresses, or `@domain`s, that may create a workspace. Null means anyone. */
  workspaceCreators: string[] | null;
  /** The exported web app, or null to serve only the API. */
  webRoot: string | null;
  logLevel: 'silent' | 'error' | 'warn' | 'info' | 'debug';
}
