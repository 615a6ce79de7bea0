import { act, screen, userEvent } from '@testing-library/react-native';
import { ApiError, offlineError } from '../api/errors';
import { Button } from '../components';
import { usePrompts } from '../components/dialogs/prompts';
import { renderPart } from '../testing/renderPart';
import { ContactField, DateField, FormDialog, MoneyField, SelectField, TextField, useForm } from '.';

jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'DE' }] }));

const METHODS = [
  { value: 'cash', label: 'Cash' },
  { value: 'card', label: 'Card' },
];
const FILLED = { note: 'Mat', price: 1000, day: '2026-09-01', method: 'cash', contact: '030 123456' };

function Sale({ onSubmit = () => {}, onClose = () => {}, defaults = FILLED }) {
  const form = useForm({ defaults, onSubmit });
  return (
    <FormDialog title="Sale" form={form} onClose={onClose}>
      <TextField form={form} name="note" label="Note" />
      <MoneyField form={form} name="price" label="Price" currency="USD" />
      <DateField form={form} name="day" label="Day" optional />
      <SelectField form={form} name="method" label="Method" options={METHODS} />
      <ContactField form={form} name="contact" />
      <Button label="List price" onPress={() => form.setValue('price', 9900)} />
    </FormDialog>
  );
}

const user = userEvent.setup();
const enter = (label, text) => user.paste(screen.getByLabelText(label), text);
const press = (name, role = 'button') => user.press(screen.getByRole(role, { name }));

test('typed text reaches the submit handler parsed', async () => {
  const onSubmit = jest.fn();
  renderPart(<Sale onSubmit={onSubmit} />);
  await enter('Price', '$1,240.5');
  await enter('Day', '25 Sep 2026');
  await press('Method: Cash');
  await press('Card', 'radio');
  await press('Save');
  expect(onSubmit.mock.calls[0][0]).toEqual({
    ...FILLED,
    price: 124_050,
    day: '2026-09-25',
    method: 'card',
    country: 'DE',
  });
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,240.50');
});

test('unreadable text in an optional field is kept and refused, not saved as blank', async () => {
  const onSubmit = jest.fn();
  renderPart(<Sale onSubmit={onSubmit} />);
  await enter('Day', '3/4/2026');
  await press('Save');
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(/2026-04-03 or 2026-03-04/);
  expect(screen.getByLabelText('Day')).toHaveDisplayValue('3/4/2026');

  await enter('Day', '');
  await press('Save');
  expect(onSubmit.mock.calls[0][0].day).toBeNull();
});

test('a day is picked from the calendar, and a value set in code replaces the typed text', async () => {
  renderPart(<Sale />);
  await press('Open calendar');
  await press('Next month');
  await press('Friday, October 2, 2026');
  expect(screen.getByLabelText('Day')).toHaveDisplayValue('2026-10-02');
  await enter('Price', 'free');
  await press('List price');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('99.00');
});

test('the server’s refusal shows beside its field, or above the button if there is none', async () => {
  const refuse = (field) => new ApiError(400, { code: 'bad', message: `Bad ${field}.`, field });
  const onSubmit = jest.fn().mockRejectedValueOnce(refuse('price')).mockRejectedValueOnce(refuse('memberId'));
  renderPart(<Sale onSubmit={onSubmit} />);
  await press('Save');
  expect(screen.getByText('Bad price.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveProp('aria-invalid', true);
  await press('Save');
  expect(screen.getByText('Bad memberId.')).toBeOnTheScreen();
  expect(screen.queryByText('Bad price.')).toBeNull();
});

test('a double tap submits once, and a failure that comes after the form has gone is still told', async () => {
  let lose;
  const onSubmit = jest.fn().mockImplementationOnce(() => new Promise((_resolve, reject) => (lose = reject)));
  renderPart(<Sale onSubmit={onSubmit} />);
  await press('Save');
  await press('Save');
  expect(onSubmit).toHaveBeenCalledTimes(1);
  screen.unmount();
  await act(async () => lose(offlineError()));
  expect(usePrompts.getState().toast.message).toBe("You're offline — try again");
});

test('closing asks only once something has been changed', async () => {
  const onClose = jest.fn();
  renderPart(<Sale onClose={onClose} />);
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
  await enter('Note', 'Towel');
  await press('Close');
  await press('Keep editing');
  expect(onClose).toHaveBeenCalledTimes(1);
  await press('Close');
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('fresh data fills an untouched form, and never overwrites typing', async () => {
  const onSubmit = jest.fn();
  renderPart(<Sale onSubmit={onSubmit} />);
  screen.rerender(<Sale onSubmit={onSubmit} defaults={{ ...FILLED, price: 2000 }} />);
  await enter('Note', 'Towel');
  screen.rerender(<Sale onSubmit={onSubmit} defaults={{ ...FILLED, price: 3000 }} />);
  await press('Save');
  expect(onSubmit.mock.calls[0][0]).toMatchObject({ note: 'Towel', price: 2000, country: 'DE' });
});
