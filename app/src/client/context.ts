// What the parts of the data layer share. Nothing in this folder imports React or React Native.
import type { Call, CallResult } from '@team-inbox/contract';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../api/errors';
import { type AnyInput, type Caller, createHttp, type Http, type Input, type Route } from '../api/http';
import { reduce, type Update } from '../realtime/reducer';
import type { OpenSocket } from '../realtime/socket';
import { createSignal, type Signal } from '../realtime/timing';
import type { DeviceStorage } from '../storage/types';
import { type AppState, initialState } from '../stores/state';
import { answerAsUpdates } from './answers';

export interface Platform {
  storage: DeviceStorage;
  axios: AxiosInstance;
  openSocket: OpenSocket;
  newId(): string;
  defaultServerUrl: string;
}

export interface Context {
  platform: Platform;
  store: StoreApi<AppState>;
  auth: { token: string | null };
  http: Http;
  /** However many updates, subscribers see one change. */
  dispatch(updates: readonly Update[]): void;
  call: Caller;
  /** A call whose answer reaches the store as the given updates. */
  load<C extends Call>(
    spec: C,
    input: Input<C>,
    toUpdates: (answer: CallResult<C>) => Update[],
  ): Promise<CallResult<C>>;
  callFailures: Signal<[error: ApiError, route: Route]>;
  /** Failures of work that nobody is waiting for, such as saving the cache. */
  faults: Signal<[error: unknown]>;
  /** The token in use was refused, with this error code. */
  unauthorized: Signal<[code: string]>;
}

export function createContext(platform: Platform): Context {
  const store = createStore<AppState>(() => ({ ...initialState, serverUrl: platform.defaultServerUrl }));
  const auth: Context['auth'] = { token: null };
  const callFailures: Context['callFailures'] = createSignal();
  const unauthorized: Context['unauthorized'] = createSignal();

  const http = createHttp(
    platform.axios,
    () => ({ serverUrl: store.getState().serverUrl, token: auth.token }),
    (error, route, token) => {
      callFailures.emit(error, route);
      if (error.status === 401 && token !== null && token === auth.token) unauthorized.emit(error.code);
    },
  );

  const dispatch: Context['dispatch'] = (updates) => {
    if (updates.length > 0) store.setState((state) => reduce(state, updates), true);
  };

  async function load<C extends Call>(
    spec: C,
    input: unknown,
    toUpdates: (answer: CallResult<C>) => Update[],
  ) {
    const { epoch } = store.getState();
    const answer = (await http.send(spec, input as AnyInput | undefined)) as CallResult<C>;
    if (store.getState().epoch === epoch) dispatch(toUpdates(answer));
    return answer;
  }

  const call: Caller = (spec, ...[input]) => load(spec, input, (answer) => answerAsUpdates(spec, answer));

  return {
    platform,
    store,
    auth,
    http,
    dispatch,
    call,
    load,
    callFailures,
    unauthorized,
    faults: createSignal(),
  };
}
