import { buildBusinessProfile, buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { checkoutNoteValue, selectCartLines } from '../../store';
import { orderListTextValue, quickOrderModeValue } from '../../store/quickOrderValues';
import { renderScreen } from '../../testing';
import { QuickOrderScreen } from './QuickOrderScreen';

const terms = { retailPriceSen: 350, wholesalePriceSen: 280, wholesaleMinQty: 10, stockQty: 40 };
const products = [
  buildProduct({ ...terms, id: 'cucumber', names: { en: 'Cucumber', ms: 'Timun' } }),
  buildProduct({ ...terms, id: 'green', names: { en: 'Green Capsicum' }, aliases: ['capsicum'] }),
  buildProduct({ ...terms, id: 'red', names: { en: 'Red Capsicum' }, aliases: ['capsicum'] }),
];

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getListField = () => screen.getByLabelText('Or type your list');

async function pasteList(listText: string, options: Parameters<typeof renderScreen>[1] = {}) {
  const rendered = await renderScreen(QuickOrderScreen, {
    profile: buildUser({ role: 'business' }),
    businessProfile: buildBusinessProfile({ status: 'approved' }),
    products,
    actions: [quickOrderModeValue.set('list')],
    ...options,
  });
  jest.mocked(rendered.services.getClipboardText).mockResolvedValue(listText);
  await rendered.user.press(getButton('Paste from clipboard'));
  return rendered;
}

describe('the list editor', () => {
  it('names the limit for a list of 301 lines, and keeps the text', async () => {
    const listText = 'timun 1kg\n'.repeat(301);

    await pasteList(listText);

    expect(screen.getAllByText(/up to 300 lines/)[0]).toBeOnTheScreen();
    expect(getListField()).toHaveDisplayValue(listText);
  });

  it('says when the clipboard is empty', async () => {
    await pasteList('');

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen();
  });

  it('pastes below the text that is already typed', async () => {
    await pasteList('capsicum 1kg', {
      actions: [quickOrderModeValue.set('list'), orderListTextValue.set('timun 2kg')],
    });

    expect(getListField()).toHaveDisplayValue('timun 2kg\ncapsicum 1kg');
  });
});

describe('the list review', () => {
  it('adds the matched lines to the cart, offline too, and clears the list', async () => {
    const { user, store } = await pasteList('1. timun 10kg\nred capsicum 2kg', { isOffline: true });

    await user.press(getButton(/Add 2 items\s*RM\s35.00/));

    expect(selectCartLines(store.getState())).toMatchObject([
      { productId: 'cucumber', qty: 10 },
      { productId: 'red', qty: 2 },
    ]);
    expect(getListField()).toHaveDisplayValue('');
  });

  it('puts doubtful lines first', async () => {
    await pasteList('timun 2kg\ncapsicum 2kg');

    const [firstHeading, secondHeading] = screen.getAllByRole('heading', { name: /Ready|Needs your choice/ });
    expect(firstHeading).toHaveTextContent('Needs your choice');
    expect(secondHeading).toHaveTextContent('Ready');
  });

  it('remembers a chosen product for the next list', async () => {
    const { user } = await pasteList('capsicum 2kg');

    await user.press(getButton('Red'));
    await user.press(getButton('Edit list'));
    await fireEvent.changeText(getListField(), 'Capsicum 5kg');
    await user.press(getButton('Check my list'));

    expect(getButton(/^Red Capsicum: 5 kg/)).toBeOnTheScreen();
  });

  it('asks for the weight of a line written in bunches', async () => {
    const { user } = await pasteList('timun 3 ikat');

    await user.press(getButton('2 kg'));

    expect(getButton(/^Cucumber: 2 kg/)).toBeOnTheScreen();
  });

  it('lets an unmatched line be searched', async () => {
    const { user } = await pasteList('kyuri 4kg');

    await user.press(getButton('Search'));
    await fireEvent.changeText(await screen.findByLabelText('Search'), 'cucu');
    await user.press(getButton(/Cucumber/));

    expect(getButton(/^Cucumber: 4 kg/)).toBeOnTheScreen();
  });

  it('restores a skipped line', async () => {
    const { user } = await pasteList('ayam 2kg');

    await user.press(getButton('Skip'));
    await user.press(getButton('Restore “ayam 2kg”'));

    expect(screen.getByText('“ayam 2kg”: no vegetable found')).toBeOnTheScreen();
  });

  it('lists the unresolved lines before it adds anything', async () => {
    const { user, store } = await pasteList('timun 2kg\nayam 2kg');

    await user.press(getButton(/Add 1 item/));

    expect(await screen.findByText('Still needs your choice')).toBeOnTheScreen();
    expect(selectCartLines(store.getState())).toEqual([]);
  });

  it('raises a line to the wholesale minimum from its hint', async () => {
    const { user } = await pasteList('timun 9kg');

    await user.press(getButton('Make it 10'));

    expect(getButton(/Add 1 item\s*RM\s28.00/)).toBeOnTheScreen();
  });

  it('copies remarks to the order note', async () => {
    const { user, store } = await pasteList('timun 5kg (yg kecil)');

    await user.press(getButton(/Add 1 item/));

    expect(checkoutNoteValue.select(store.getState())).toBe('Cucumber: yg kecil');
  });

  it('leaves the order note alone when remarks are switched off', async () => {
    const { user, store } = await pasteList('timun 5kg (yg kecil)');

    await fireEvent(screen.getByLabelText('Add remarks to the order note'), 'valueChange', false);
    await user.press(getButton(/Add 1 item/));

    expect(checkoutNoteValue.select(store.getState())).toBe('');
  });

  it('keeps its edits while My usuals is open', async () => {
    const { user } = await pasteList('timun 2kg');

    await user.press(getButton('More Cucumber'));
    await user.press(screen.getByRole('tab', { name: 'My usuals' }));
    await user.press(screen.getByRole('tab', { name: 'Paste a list' }));

    expect(getButton(/^Cucumber: 3 kg/)).toBeOnTheScreen();
  });
});
