import { phoneSchema } from '@petik/domain';
import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { renderScreen } from '../../testing';
import { Button } from './Button';
import { FormTextField } from './FormFields';
import { useForm } from './useForm';

const schema = z.object({ phone: phoneSchema });

async function submitPhone(phoneText: string) {
  const onSubmit = jest.fn();
  function PhoneForm() {
    const form = useForm({ initialValues: { phone: '' }, schema, onSubmit: (output) => onSubmit(output) });
    return (
      <>
        <FormTextField form={form} name="phone" label="Phone" />
        <Button label="Save" onPress={form.submitForm} />
      </>
    );
  }
  const { user } = await renderScreen(PhoneForm);
  await user.type(screen.getByLabelText('Phone'), phoneText);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return onSubmit;
}

it('submits the output of the schema', async () => {
  expect(await submitPhone('012-345 6789')).toHaveBeenCalledWith({ phone: '+60123456789' });
});

it('shows the translated error beside the field and keeps the input', async () => {
  const onSubmit = await submitPhone('12');

  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a phone number like 012-345 6789');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('12');
});
