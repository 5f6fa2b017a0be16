import { amount, name } from '@awaybook/rules/schemas/fields';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import * as z from 'zod/mini';
import { CheckboxField } from '../../src/components/form/CheckboxField';
import { FoldAway } from '../../src/components/form/FoldAway';
import { Form } from '../../src/components/form/Form';
import { FormError } from '../../src/components/form/FormError';
import { NumberField } from '../../src/components/form/NumberField';
import { SubmitButton } from '../../src/components/form/SubmitButton';
import { InputField } from '../../src/components/form/InputField';
import { useForm } from '../../src/components/form/useForm';

const schema = z.object({ name: name(), hours: amount(1, 24) });

function ShiftForm({ onSubmit, children, ...initial }) {
  const form = useForm({
    schema,
    initialValues: { name: 'Nights', hours: 8, ...initial },
    onSubmit,
  });
  return (
    <Form form={form}>
      <InputField name="name" label="Name" />
      <FoldAway names={['hours']}>
        <NumberField name="hours" label="Hours" />
      </FoldAway>
      {children}
      <FormError />
      <SubmitButton title="Save" />
    </Form>
  );
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const save = () => act(async () => fireEvent.press(screen.getByText('Save')));

test('errors unfold their fields, go as they are put right, and keep the form from being sent', async () => {
  const onSubmit = jest.fn();
  render(<ShiftForm name="" hours={30} onSubmit={onSubmit} />);
  await save();
  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(screen.getByText('Enter a number from 1 to 24.')).toBeVisible();
  expect(onSubmit).not.toHaveBeenCalled();

  await type('Name', ' Early ');
  await type('Hours', '7,5');
  expect(screen.queryByText(/^Enter a/)).toBeNull();
  await save();
  expect(onSubmit.mock.lastCall[0]).toEqual({ name: 'Early', hours: 7.5 });
});

test('the server’s refusal stands at its field until something is changed', async () => {
  const refusal = { message: 'Check the form.', fields: { name: 'Pick another name.' } };
  render(<ShiftForm onSubmit={() => Promise.reject(refusal)} />);
  await save();
  expect(screen.getByText('Pick another name.')).toBeVisible();
  expect(screen.queryByText('Check the form.')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nights');

  await type('Name', 'Early');
  expect(screen.queryByText('Pick another name.')).toBeNull();
});

test.each([
  ['no field', { message: 'This week is locked.' }],
  ['a field that is not on screen', { fields: { date: 'This week is locked.' } }],
])('a refusal that names %s is still shown', async (_case, refusal) => {
  render(<ShiftForm onSubmit={() => Promise.reject(refusal)} />);
  await save();
  expect(screen.getByText('This week is locked.')).toBeVisible();
});

test('Enter submits, and further tries are ignored while that one is on its way', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  render(<ShiftForm onSubmit={onSubmit} />);
  await act(async () => {
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
  await save();
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test.each([
  ['moves on to a text field', <InputField name="note" label="Note" />, 'next'],
  ['closes the keyboard before a control', <CheckboxField name="paid" label="Paid" />, 'done'],
])('on a phone Return %s, and sends nothing', async (_case, following, key) => {
  const onSubmit = jest.fn();
  render(<ShiftForm onSubmit={onSubmit}>{following}</ShiftForm>);
  await act(async () => fireEvent(screen.getByLabelText('Name'), 'submitEditing'));
  expect(screen.getByLabelText('Name')).toHaveProp('enterKeyHint', key);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('an error at a control that a phone can’t scroll to is pointed out and spoken', async () => {
  const refusal = { fields: { paid: 'Night shifts are always paid.' } };
  render(
    <ShiftForm onSubmit={() => Promise.reject(refusal)}>
      <CheckboxField name="paid" label="Paid" />
    </ShiftForm>,
  );
  await save();
  expect(screen.getByText('Check the marked field above.')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(refusal.fields.paid);
});
