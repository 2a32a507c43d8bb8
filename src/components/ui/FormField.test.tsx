import '@/locales';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from './Button';
import { FormField } from './FormField';

function NameForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <FormField control={control} name="name" label="Name" rules={{ required: 'Enter a name' }} />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

test('submits the typed value', async () => {
  const onSubmit = jest.fn();
  render(<NameForm onSubmit={onSubmit} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: 'Maya' }));
});

test('shows the message of a failed rule', async () => {
  render(<NameForm onSubmit={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
});
