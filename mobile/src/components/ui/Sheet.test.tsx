import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { renderScreen } from '../../testing';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

function NoteField() {
  const [note, setNote] = useState('');
  return <TextField label="Note" value={note} onChangeText={setNote} />;
}

function SheetExample({ children = <NoteField /> }: { children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Example">
        {children}
      </Sheet>
    </>
  );
}

function NestedSheetExample() {
  const [isOpen, setIsOpen] = useState(true);
  const [count, setCount] = useState(0);
  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={`Count ${count}`}>
      <SheetExample>
        <Button label="Add one" onPress={() => setCount(count + 1)} />
      </SheetExample>
    </Sheet>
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

it('leaves Android back to a nested sheet after its parent renders again', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await renderScreen(NestedSheetExample);
  await user.press(await screen.findByRole('button', { name: 'Open' }));
  await user.press(await screen.findByRole('button', { name: 'Add one' }));

  await act(() => addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByRole('heading', { name: 'Example' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Count 1' })).toBeOnTheScreen();
});

it('hides the screen from screen readers while it is open', async () => {
  const { user } = await renderScreen(SheetExample);
  const openButton = screen.getByRole('button', { name: 'Open' });

  await user.press(openButton);
  expect(isHiddenFromAccessibility(openButton)).toBe(true);

  await user.press(await screen.findByRole('button', { name: 'Close' }));
  expect(isHiddenFromAccessibility(openButton)).toBe(false);
});

it('mounts its content afresh at each opening', async () => {
  const { user } = await renderScreen(SheetExample);
  await user.press(screen.getByRole('button', { name: 'Open' }));
  await user.type(await screen.findByLabelText('Note'), 'abc');
  await user.press(screen.getByRole('button', { name: 'Close' }));

  await user.press(screen.getByRole('button', { name: 'Open' }));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('');
});
