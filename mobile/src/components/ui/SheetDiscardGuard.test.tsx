import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../testing';
import { Sheet } from './Sheet';
import { SheetDiscardGuard } from './SheetDiscardGuard';
import { TextField } from './TextField';

function GuardedSheet() {
  const [isOpen, setIsOpen] = useState(true);
  const [note, setNote] = useState('');
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Example">
      <TextField label="Note" value={note} onChangeText={setNote} />
      <SheetDiscardGuard hasUnsavedEdits={note !== ''} />
    </Sheet>
  );
}

async function typeAndClose(note: string) {
  const { user } = await renderScreen(GuardedSheet);
  await fireEvent.changeText(await screen.findByLabelText('Note'), note);
  await user.press(screen.getByRole('button', { name: 'Close' }));
  return user;
}

it('closes at once without edits', async () => {
  await typeAndClose('');

  expect(screen.queryByLabelText('Note')).toBeNull();
});

it('keeps the typed text after Keep editing', async () => {
  const user = await typeAndClose('abc');

  await user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('abc');
});

it('closes after Discard', async () => {
  const user = await typeAndClose('abc');

  await user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(screen.queryByLabelText('Note')).toBeNull();
});
