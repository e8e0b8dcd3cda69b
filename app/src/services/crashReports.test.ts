import * as Sentry from '@sentry/react-native';
import { api } from '@team-inbox/contract';
import Constants from 'expo-constants';
import { call } from './call';
import { store } from './client';
import { reportCrash, startCrashReports } from './crashReports';

const BODY = 'my card number is 4111 1111';
const mockEnvelopes = [];

// The real SDK, with only its way out replaced.
jest.mock('@sentry/react-native', () => {
  const real = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...real, init: jest.fn((options) => real.init({ ...options, enableNative: false, transport })) };
});
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('axios', () => {
  const { default: axios } = jest.requireActual('axios');
  axios.defaults.adapter = async (config) => {
    const response = {
      config,
      status: 500,
      headers: {},
      data: { error: { code: 'internal', message: `Could not save ${config.data}` } },
    };
    if (config.validateStatus?.(500) ?? true) return response;
    throw new axios.AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, {}, response);
  };
  return axios;
});

const settle = () => new Promise((resolve) => setTimeout(resolve, 50)).then(() => Sentry.flush());

afterAll(() => Sentry.close());

test('without a DSN, Sentry is never started', async () => {
  startCrashReports();
  await settle();
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('errors and failed calls are reported, and no message body is', async () => {
  Constants.expoConfig.extra = { sentryDsn: 'http://key@127.0.0.1/1' };
  store.setState({ serverUrl: 'http://127.0.0.1' });
  startCrashReports();
  await settle();

  Sentry.addBreadcrumb({ message: BODY });
  Sentry.setExtra('draft', BODY);
  reportCrash(new SyntaxError(`Unexpected token in "${BODY}"`, { cause: new Error(BODY) }));
  reportCrash({ body: BODY });
  reportCrash(BODY);
  const id = '11111111-1111-4111-8111-111111111111';
  await expect(
    call(api.sendMessage, { params: { id }, body: { client_id: id, kind: 'text', body: BODY } }),
  ).rejects.toThrow(BODY);
  await settle();

  const sent = JSON.stringify(mockEnvelopes);
  expect(sent).toContain('SyntaxError');
  expect(sent).toContain('POST /conversations/:id/messages failed: internal');
  expect(sent).not.toContain('4111 1111');
});
