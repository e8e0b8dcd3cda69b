import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickAddressBookContact } from '../../services/addressBook';
import { store } from '../../services/client';
import { signedInAsAna } from '../../stores/testing/records';
import { renderInApp } from '../../testing/render';
import { ContactsScreen } from './ContactsScreen';

jest.mock('../../services/addressBook', () => ({ hasAddressBook: true, pickAddressBookContact: jest.fn() }));
jest.mock('../../hooks/data/usePagedCall', () => ({ usePagedCall: () => ({ items: [] }) }));
jest.mock('../../hooks/data/useCall', () => ({ useCall: () => ({ data: { items: [] } }) }));

test('an address book entry fills in the form, and a local number asks for its country code', async () => {
  store.setState(signedInAsAna());
  jest
    .mocked(pickAddressBookContact)
    .mockResolvedValue({ name: 'Maya Cole', phones: ['(202) 555-0101'], emails: [] });
  await renderInApp(<ContactsScreen />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Import from address book' })));
  await screen.findByDisplayValue('Maya Cole');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
  expect(await screen.findByText(/Start with the country code/)).toBeTruthy();
  expect(screen.getByDisplayValue('(202) 555-0101')).toBeTruthy();
});
