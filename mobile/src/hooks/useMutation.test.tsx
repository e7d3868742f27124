import { screen } from '@testing-library/react-native';

import { Button } from '../components/ui';
import { renderScreen } from '../testing';
import { useMutation } from './useMutation';

async function renderSaveButton(mutate: (text: string) => Promise<{ kind: string }>) {
  const onResult = jest.fn();
  function SaveButton() {
    const { submit } = useMutation(mutate, onResult);
    return <Button label="Save" onPress={() => submit('draft')} />;
  }
  const { user, services } = await renderScreen(SaveButton);
  return {
    onResult,
    services,
    pressButton: async (name: string) => user.press(await screen.findByRole('button', { name })),
  };
}

it('ignores a second submit while the first is running', async () => {
  const mutate = jest.fn().mockReturnValue(new Promise(() => {}));
  const { pressButton } = await renderSaveButton(mutate);

  await pressButton('Save');
  await pressButton('Save');

  expect(mutate).toHaveBeenCalledTimes(1);
});

it('repeats a failed write with the same arguments on Retry', async () => {
  const mutate = jest.fn().mockResolvedValueOnce({ kind: 'networkError' }).mockResolvedValue({ kind: 'ok' });
  const { pressButton, onResult } = await renderSaveButton(mutate);

  await pressButton('Save');
  await pressButton('Retry');

  expect(onResult.mock.calls).toEqual([[{ kind: 'ok' }, 'draft']]);
});

it('reports a thrown error and offers Retry', async () => {
  const error = new Error('unexpected');
  const { pressButton, services } = await renderSaveButton(jest.fn().mockRejectedValue(error));

  await pressButton('Save');

  expect(services.crashReporter.record).toHaveBeenCalledWith(error);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
