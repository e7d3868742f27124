import { buildServiceArea, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffAddServiceAreasScreen } from './StaffAddServiceAreasScreen';

async function renderAddAreas() {
  const saveServiceAreas = jest.fn().mockReturnValue({ kind: 'ok' });
  const { user } = await renderScreen(StaffAddServiceAreasScreen, {
    profile: buildUser({ role: 'staff' }),
    dataByPath: { serviceAreas: [buildServiceArea({ postcode: '47500' })] },
    functions: { saveServiceAreas },
  });

  async function enterList(listText: string) {
    await user.press(screen.getByRole('tab', { name: 'Paste a list' }));
    await fireEvent.changeText(await screen.findByLabelText('Postcodes'), listText);
  }

  async function submitWithFee(feeText: string) {
    await user.press(screen.getByRole('button', { name: /^Continue/ }));
    await fireEvent.changeText(await screen.findByLabelText('Delivery fee'), feeText);
    await user.press(screen.getByRole('button', { name: /^Add \d+ postcode/ }));
  }

  return { user, saveServiceAreas, enterList, submitWithFee };
}

it('adds pasted postcodes with their towns, and leaves a listed one as it is', async () => {
  const { enterList, submitWithFee, saveServiceAreas } = await renderAddAreas();

  await enterList('47500, 46000');
  await submitWithFee('6');

  expect(saveServiceAreas).toHaveBeenCalledWith({
    serviceAreas: [
      { postcode: '46000', town: 'Petaling Jaya', active: true, codAllowed: false, deliveryFeeSen: 600 },
    ],
  });
});

it('names the entries that are not postcodes', async () => {
  const { enterList } = await renderAddAreas();

  await enterList('1000');

  expect(screen.getByText(/a postcode has 5 digits: 1000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('requires a town for a postcode that the directory does not list', async () => {
  const { enterList, submitWithFee, saveServiceAreas } = await renderAddAreas();

  await enterList('99999');
  await submitWithFee('6');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  expect(saveServiceAreas).not.toHaveBeenCalled();
});

it('adds the postcodes of a town', async () => {
  const { user, submitWithFee, saveServiceAreas } = await renderAddAreas();

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'subang jaya');
  await user.press(screen.getByRole('checkbox', { name: /Subang Jaya/ }));
  await submitWithFee('8');

  expect(saveServiceAreas).toHaveBeenCalledWith({
    serviceAreas: expect.arrayContaining([
      buildServiceArea({ postcode: '47600', town: 'Subang Jaya', codAllowed: false }),
    ]),
  });
});
