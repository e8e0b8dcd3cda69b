// The app's door to the REST API.
import { client } from './client';

/** Makes a call. An answer that is one of the store's records is put there too. */
export const call = client.call;

/** For crash reports: hears of every failed call. Returns a function that stops listening. */
export const onCallFailure = client.callFailures.listen;
