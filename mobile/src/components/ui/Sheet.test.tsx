import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { renderScreen } from '../../testing';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function SheetExample() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Example">
        <NoteField />
      </Sheet>
    </>
  );
}

it('consumes Android back to close', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await renderScreen(SheetExample);
  await user.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByLabelText('Note');

  const isConsumed = await act(() =>
    addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(isConsumed).toBe(true);
  expect(screen.queryByLabelText('Note')).toBeNull();
});

it('mounts its content afresh at each opening', async () => {
  const { user } = await renderScreen(SheetExample);
  await user.press(screen.getByRole('button', { name: 'Open' }));
  await user.type(await screen.findByLabelText('Note'), 'abc');
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});
