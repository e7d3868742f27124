import { act, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { Button, Text } from '../components/ui';
import { renderScreen } from '../testing';
import { useLiveCollection, useLiveDocument, usePagedLiveCollection } from './useLiveQuery';

const noteSchema = z.object({ id: z.string() });
const NOTES = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

function NoteList() {
  const { status, data, hasMore, loadMore, retry } = usePagedLiveCollection(
    { path: 'notes', schema: noteSchema },
    2,
  );
  return (
    <>
      <Text>{data?.map(({ id }) => id).join() ?? status}</Text>
      {hasMore && <Button label="More" onPress={loadMore} />}
      <Button label="Retry" onPress={retry} />
    </>
  );
}

function NoteDetail() {
  const { status, data } = useLiveDocument({ path: 'notes/a', schema: noteSchema });
  return <Text>{data === null ? 'not found' : status}</Text>;
}

it('extends a list page by page', async () => {
  const { user } = await renderScreen(NoteList, { dataByPath: { notes: NOTES } });
  expect(await screen.findByText('a,b')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'More' }));

  expect(await screen.findByText('a,b,c')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More' })).not.toBeOnTheScreen();
});

it('is offline when nothing has loaded and there is no connection', async () => {
  await renderScreen(NoteList, { isOffline: true });

  expect(await screen.findByText('offline')).toBeOnTheScreen();
});

it('starts a new listener on retry after a failure', async () => {
  const { user, services } = await renderScreen(NoteList, { dataByPath: { notes: NOTES } });
  await act(() => services.database.denyPermission('notes'));
  expect(await screen.findByText('error')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('a,b')).toBeOnTheScreen();
});

it('reports a document that the rules refuse as not found', async () => {
  const { services } = await renderScreen(NoteDetail);

  await act(() => services.database.denyPermission('notes/a'));

  expect(await screen.findByText('not found')).toBeOnTheScreen();
});

it('keeps the identity of an unchanged document, so that its row does not render again', async () => {
  const recordFirstNote = jest.fn();
  function NoteCount() {
    const { data } = useLiveCollection({ path: 'notes', schema: noteSchema });
    if (data) recordFirstNote(data[0]);
    return <Text>{data?.length}</Text>;
  }
  const { services } = await renderScreen(NoteCount, { dataByPath: { notes: NOTES } });
  await screen.findByText('3');

  await act(() => services.database.setData('notes', [...NOTES, { id: 'd' }]));
  await screen.findByText('4');

  expect(new Set(recordFirstNote.mock.calls.flat()).size).toBe(1);
});
