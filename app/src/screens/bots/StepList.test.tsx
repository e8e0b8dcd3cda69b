import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderInApp } from '../../testing/render';
import { StepList } from './StepList';

jest.mock('../../hooks/data/useCall', () => ({ useCall: () => ({ data: undefined }) }));

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('a payment step is added with its amount in the currency’s smallest unit', async () => {
  const onChange = jest.fn();
  await renderInApp(<StepList nodes={[]} onChange={onChange} />);
  await press('Add step');
  await press(/^Payment link/);
  await type('Text', 'Your deposit:');
  await type('Amount', '1500');
  await type('Currency', 'jpy');
  await press('Done');
  await waitFor(() => expect(onChange).toHaveBeenCalled());
  expect(onChange.mock.calls[0][0]).toMatchObject([
    { type: 'payment_link', amount_cents: 1500, currency: 'JPY' },
  ]);
});

test('a booking step keeps its hours when a day is added', async () => {
  const onChange = jest.fn();
  const hours = { time_zone: 'Europe/London', days: [1], from: '08:30', to: '12:00', minutes: 30 };
  const node = { id: 'time', type: 'book_slot', text: 'When?', next: null, ...hours };
  await renderInApp(<StepList nodes={[node]} onChange={onChange} />);
  await press(/^1\. Book slot/);
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Sat' }));
  await press('Done');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith([{ ...node, days: [1, 6] }]));
});
