// Starts the database thread when the server runs unbundled: a thread does not inherit the TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('./embeddedWorker.ts');
