import { buildBusinessProfile, buildProduct } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { QuantityStepper } from './QuantityStepper';

const product = buildProduct({ qtyStep: 0.5, stockQty: 6 });

async function renderStepper(qty: number, canRemove = false) {
  const onChange = jest.fn();
  const { user } = await renderScreen(() => (
    <QuantityStepper product={product} qty={qty} onChange={onChange} canRemove={canRemove} />
  ));

  async function enterQty(qtyText: string) {
    await user.press(screen.getByRole('button', { name: /Type an amount/ }));
    await fireEvent.changeText(await screen.findByLabelText('Quantity'), qtyText);
    await user.press(screen.getByRole('button', { name: 'Done' }));
  }

  return { user, onChange, enterQty };
}

it('rises by qtyStep', async () => {
  const { user, onChange } = await renderStepper(1);

  await user.press(screen.getByRole('button', { name: 'More Amaranth' }));

  expect(onChange).toHaveBeenCalledWith(1.5);
});

it('stops at the available stock and says why', async () => {
  const { user, onChange } = await renderStepper(6);

  await user.press(screen.getByRole('button', { name: 'More Amaranth' }));

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByText('Only 6 kg available')).toBeOnTheScreen();
});

it.each([
  { canRemove: true, expectedCalls: [[0]] },
  { canRemove: false, expectedCalls: [] },
])('goes below one step only with canRemove ($canRemove)', async ({ canRemove, expectedCalls }) => {
  const { user, onChange } = await renderStepper(0.5, canRemove);

  await user.press(screen.getByRole('button', { name: 'Less Amaranth' }));

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

it.each(['2.5', '2,5'])('accepts %s from the keypad', async (qtyText) => {
  const { onChange, enterQty } = await renderStepper(1);

  await enterQty(qtyText);

  expect(onChange).toHaveBeenCalledWith(2.5);
});

it.each([
  ['abc', 'Enter a number, such as 2.5'],
  ['0', 'The smallest amount is 0.5 kg'],
  ['1.2', 'Sold in steps of 0.5 kg. Try 1.5.'],
  ['7', 'Only 6 kg available'],
])('explains why %s is invalid', async (qtyText, expectedMessage) => {
  const { onChange, enterQty } = await renderStepper(1);

  await enterQty(qtyText);

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('prices the quantity in the keypad as it is typed', async () => {
  const { user } = await renderScreen(
    () => <QuantityStepper product={buildProduct()} qty={9} onChange={jest.fn()} />,
    {
      businessProfile: buildBusinessProfile({ status: 'approved' }),
    },
  );
  await user.press(screen.getByRole('button', { name: /Type an amount/ }));
  expect(await screen.findByText('RM 31.50')).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('Quantity'), '10');

  expect(screen.getByText('Wholesale · RM 2.80 / kg')).toBeOnTheScreen();
  expect(screen.getByText('RM 28.00')).toBeOnTheScreen();
});
