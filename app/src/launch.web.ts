// Starts the app in a browser. The cache's worker takes about as long to start as the app's code takes to run
// for the first time, so the two are overlapped.
import { registerRootComponent } from 'expo';
import { deviceStorage } from './storage/deviceStorage';

/** The worker needs a few turns of a free main thread before it can go on alone. */
const HEAD_START_MS = 30;

// A failure shows again when the app reads its own rows.
deviceStorage.cache.read('').catch(() => {});
setTimeout(() => registerRootComponent(require('../App').App), HEAD_START_MS);
