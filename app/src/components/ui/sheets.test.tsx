import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ApiError } from '../../api/errors';
import { toast } from '../../services/toast';
import { renderInApp } from '../../testing/render';
import { PickerSheet, RenameSheet, Sheet, TagInput, Text } from '.';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

afterEach(() => act(() => toast.hide()));

test('a closed sheet mounts nothing, and the platform’s way back closes an open one', () => {
  const onClose = jest.fn();
  const sheet = (open) => (
    <Sheet open={open} title="Filters" onClose={onClose}>
      <Text>Unread</Text>
    </Sheet>
  );
  renderInApp(sheet(false));
  expect(screen.queryByText('Unread')).toBeNull();
  screen.rerender(sheet(true));
  if (Platform.OS === 'android') fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  else fireEvent(screen.getByText('Unread'), 'accessibilityEscape');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an editor asks before discarding typed text', async () => {
  const onClose = jest.fn();
  renderInApp(<RenameSheet title="Rename" label="Name" onSave={jest.fn()} onClose={onClose} />);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Sales'));
  press('Cancel');
  await act(async () => press('Keep editing'));
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Sales')).toBeTruthy();
  press('Cancel');
  await act(async () => press('Discard'));
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a refused save shows the reason and keeps the text, and a double press saves once', async () => {
  const refusal = new ApiError(422, { code: 'taken', message: 'That name is taken', field: 'name' });
  const onSave = jest.fn().mockRejectedValue(refusal);
  renderInApp(<RenameSheet title="Rename" label="Name" name=" Sales " onSave={onSave} onClose={jest.fn()} />);
  press('Save');
  press('Save');
  await screen.findByText('That name is taken');
  expect(onSave.mock.calls).toEqual([['Sales']]);
  expect(screen.getByLabelText('Name').props.value).toBe(' Sales ');
});

test('a picker of 1,000 draws a screenful and finds a name without its accents', async () => {
  const options = Array.from({ length: 1000 }, (_, n) => ({
    value: `${n}`,
    label: n === 900 ? 'Zoë Müller' : `Agent ${n}`,
  }));
  const onPick = jest.fn();
  renderInApp(<PickerSheet title="Assign" options={options} onPick={onPick} onClose={jest.fn()} />);
  expect((await screen.findAllByRole('radio')).length).toBeLessThan(50);
  fireEvent.changeText(screen.getByLabelText('Search'), 'muller ZOE');
  fireEvent.press(await screen.findByRole('radio', { name: 'Zoë Müller' }));
  expect(onPick).toHaveBeenCalledWith('900');
});

test('a toast shown over a sheet outlives it, with its action', async () => {
  const undo = jest.fn();
  const sheet = (open) => <Sheet open={open} title="Assign" onClose={jest.fn()} />;
  renderInApp(sheet(true));
  act(() => toast.info('Assigned', { action: { label: 'Undo', onPress: undo } }));
  screen.rerender(sheet(false));
  await screen.findByText('Assigned');
  press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(screen.queryByText('Assigned')).toBeNull());
});

test('tags are trimmed, lowercased and not repeated, and one too long stays in the field', () => {
  const onChange = jest.fn();
  renderInApp(<TagInput label="Tags" value={['vip']} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Tags'), ' VIP, Trade Fair ;');
  expect(onChange.mock.calls).toEqual([[['vip', 'trade fair']]]);
  const long = `${'x'.repeat(31)},`;
  fireEvent.changeText(screen.getByLabelText('Tags'), long);
  expect(screen.getByText('A tag has at most 30 characters')).toBeTruthy();
  expect(screen.getByDisplayValue(long)).toBeTruthy();
});
