import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError, noAnswer } from '../../api/errors';
import { account, store } from '../../services/client';
import { renderInApp } from '../../testing/render';
import { SignInScreen } from './SignInScreen';

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

beforeEach(() => {
  store.setState({ serverUrl: 'https://inbox.example.com' });
  for (const action of ['setServerUrl', 'requestCode', 'verifyCode'])
    jest.spyOn(account, action).mockReset().mockResolvedValue();
  renderInApp(<SignInScreen />);
});

test('a phone asks for the server, prefilled, and cleans what is typed', async () => {
  expect(screen.getByLabelText('Server address').props.value).toBe('https://inbox.example.com');
  await type('Server address', ' help.example.org/app/inbox ');
  await type('E-mail address', ' Ana@Example.com ');
  await press('Send code');
  expect(account.setServerUrl).toHaveBeenCalledWith('https://help.example.org');
  expect(account.requestCode).toHaveBeenCalledWith('ana@example.com');
});

test('an address that is none is refused beside its field', async () => {
  await type('Server address', 'our server');
  await type('E-mail address', 'ana@example.com');
  await press('Send code');
  expect(screen.getByText('Enter an address such as inbox.example.com')).toBeTruthy();
  expect(account.requestCode).not.toHaveBeenCalled();
});

test('an unreachable server offers a retry, and a pasted code sends itself', async () => {
  account.requestCode.mockRejectedValueOnce(noAnswer('unreachable'));
  account.verifyCode.mockRejectedValueOnce(
    new ApiError(422, { code: 'wrong_code', message: 'That code is wrong' }),
  );
  await type('E-mail address', 'ana@example.com');
  await press('Send code');
  expect(screen.getByText(/cannot be reached/)).toBeTruthy();
  await press('Try again');
  await type('Code', '123 456');
  expect(account.verifyCode.mock.calls).toEqual([['ana@example.com', '123456']]);
  expect(screen.getByText('That code is wrong')).toBeTruthy();
});
