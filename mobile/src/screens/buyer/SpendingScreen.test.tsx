import { type MonthlySpending, summarizeSpending } from '@petik/domain';
import { buildOrder, buildOrderLine } from '@petik/domain/testing';
import { act, screen, waitFor, within } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { SpendingScreen } from './SpendingScreen';

const SUMMARIES_PATH = 'users/test-user/monthlySpending';
const STATEMENT = { kind: 'ok', fileName: 'statement.csv', mimeType: 'text/csv', base64: 'YSxi' } as const;

const wholesaleOrder = buildOrder({
  lines: [
    buildOrderLine({ nameSnapshot: { en: 'Tomato' }, qty: 10, unitPriceSen: 280, retailPriceSen: 350 }),
  ],
});
const january = summarizeSpending('2027-01', [wholesaleOrder]);
const december = summarizeSpending('2026-12', [buildOrder(), buildOrder({ deliveryFeeSen: 0 })]);

const waitUntilLoaded = () => waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());

async function renderSpending(summaries: MonthlySpending[], orders = [wholesaleOrder]) {
  const view = await renderScreen(SpendingScreen, {
    dataByPath: { [SUMMARIES_PATH]: summaries, orders },
    functions: { exportStatement: () => STATEMENT },
  });
  await waitUntilLoaded();
  return view;
}

const getFigures = (monthText: string) => within(screen.getByLabelText(monthText));

describe('SpendingScreen', () => {
  it('shows the total, order count, saving and top items of the current month', async () => {
    await renderSpending([january, december]);

    expect(screen.getByLabelText('January 2027')).toHaveTextContent(
      /RM\s36\.001orderRM\s7\.00saved with wholesale/,
    );
    expect(screen.getByText('10 kg')).toBeOnTheScreen();
    expect(screen.getByText('RM 28.00')).toBeOnTheScreen();
  });

  it('shows the average order in place of a saving of zero', async () => {
    await renderSpending([december]);

    expect(getFigures('December 2026').getByText('RM 39.00')).toBeOnTheScreen();
    expect(screen.queryByText('saved with wholesale')).toBeNull();
  });

  it('starts on the current month when a scheduled order is in the next', async () => {
    await renderSpending([{ ...january, id: '2027-02' }, january]);

    expect(screen.getByRole('radio', { name: /^January 2027/ })).toBeChecked();
  });

  it('shows the figures and orders of a tapped month', async () => {
    const { user, services } = await renderSpending([january, december]);

    await user.press(screen.getByRole('radio', { name: /^December 2026/ }));
    await waitUntilLoaded();

    expect(getFigures('December 2026').getByText('RM 78.00')).toBeOnTheScreen();
    expect(services.database.listQueries('orders').at(-1)?.filters).toContainEqual([
      'slotDate',
      '>=',
      '2026-12-01',
    ]);
  });

  it('falls back to the current month when the chosen month loses its last order', async () => {
    const { user, services } = await renderSpending([january, december]);
    await user.press(screen.getByRole('radio', { name: /^December 2026/ }));

    await act(() => services.database.setData(SUMMARIES_PATH, [january]));

    expect(await screen.findByRole('radio', { name: /^January 2027/, checked: true })).toBeOnTheScreen();
  });

  it('shows six months, and earlier ones on request', async () => {
    const { user } = await renderSpending(
      [9, 8, 7, 6, 5, 4, 3].map((month) => ({ ...december, id: `2026-0${month}` })),
    );
    expect(screen.getAllByRole('radio')).toHaveLength(6);

    await user.press(screen.getByRole('button', { name: 'Show earlier months' }));

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Show earlier months' })).toBeNull());
    expect(screen.getAllByRole('radio')).toHaveLength(7);
  });

  it('reads ten orders of a month at a time', async () => {
    const orders = Array.from({ length: 12 }, (_, index) => buildOrder({ id: `order-${index}` }));
    const { user } = await renderSpending([summarizeSpending('2027-01', orders)], orders);
    expect(screen.getAllByText(/PK7M4Q2X/)).toHaveLength(10);

    await user.press(screen.getByRole('button', { name: 'Show more orders' }));

    await waitFor(() => expect(screen.getAllByText(/PK7M4Q2X/)).toHaveLength(12));
  });

  it('shares the statement of the selected month', async () => {
    const { user, services } = await renderSpending([january, december]);
    await user.press(screen.getByRole('radio', { name: /^December 2026/ }));

    await user.press(screen.getByRole('button', { name: 'Export the statement for December 2026' }));

    expect(services.callFunction).toHaveBeenCalledWith('exportStatement', { month: '2026-12', locale: 'en' });
    expect(services.shareFile).toHaveBeenCalledWith({
      fileName: 'statement.csv',
      mimeType: 'text/csv',
      content: 'YSxi',
      encoding: 'base64',
    });
  });

  it('shows a skeleton while the summaries load', async () => {
    await renderScreen(SpendingScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers the catalog, and no export, before the first order', async () => {
    await renderSpending([]);

    expect(screen.getByRole('button', { name: 'Browse vegetables' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
  });

  it.each([SUMMARIES_PATH, 'orders'])('reads %s again on Retry after a failure', async (path) => {
    const { user, services } = await renderSpending([january]);
    await act(() => services.database.denyPermission(path));

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText(/PK7M4Q2X/)).toBeOnTheScreen();
  });
});
