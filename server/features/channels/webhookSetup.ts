// What the operator gives Meta so that webhooks reach this server.
import type { Context } from '../../core/context';

export const WEBHOOK_PATH = '/webhooks/meta';

export function verifyToken({ config, secrets }: Context): string {
  return config.metaVerifyToken ?? secrets.sign('verify token', '').slice(0, 32);
}
