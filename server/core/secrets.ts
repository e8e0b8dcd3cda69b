// Everything keyed by SECRET_KEY: encryption of credentials, and keyed hashes for codes and links.
import { createCipheriv, createDecipheriv, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export class Secrets {
  /** Tells one key from another, and gives neither away. */
  readonly keyId: string;
  private readonly encryptionKey: Buffer;

  constructor(private readonly secretKey: string) {
    this.keyId = this.sign('key id', '');
    this.encryptionKey = Buffer.from(this.sign('encryption', ''), 'base64url');
  }

  /** `purpose` keeps a signature made for one use from passing for another. */
  sign(purpose: string, text: string): string {
    return createHmac('sha256', this.secretKey).update(`${purpose}\n${text}`).digest('base64url');
  }

  isSignature(purpose: string, text: string, signature: string): boolean {
    const expected = Buffer.from(this.sign(purpose, text));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }

  encrypt(text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.encryptionKey, nonce);
    const sealed = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url');
  }

  /** Null when it was encrypted under another key, or has been blanked. */
  decrypt(encrypted: string): string | null {
    const bytes = Buffer.from(encrypted, 'base64url');
    try {
      const decipher = createDecipheriv('aes-256-gcm', this.encryptionKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    } catch {
      return null;
    }
  }
}
