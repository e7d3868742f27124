import { buildServiceArea, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffServiceAreasScreen } from './StaffServiceAreasScreen';

const SERVICE_AREAS = [
  buildServiceArea({ postcode: '46000', town: 'Petaling Jaya' }),
  buildServiceArea({ postcode: '47500', deliveryFeeSen: 800 }),
  buildServiceArea({ postcode: '47600', deliveryFeeSen: 500 }),
];

async function renderAreas() {
  const view = await renderScreen(StaffServiceAreasScreen, {
    profile: buildUser({ role: 'staff' }),
    dataByPath: { serviceAreas: SERVICE_AREAS },
    functions: { saveServiceAreas: () => ({ kind: 'ok' }), deleteServiceAreas: () => ({ kind: 'ok' }) },
  });
  const pressButton = async (name: string | RegExp) =>
    view.user.press(await screen.findByRole('button', { name }));
  return { callFunction: view.services.callFunction, pressButton };
}

it('sets one fee for a whole town, after warning that its postcodes differ', async () => {
  const { pressButton, callFunction } = await renderAreas();

  await pressButton('Edit all in Subang Jaya');
  expect(await screen.findByText(/These postcodes differ/)).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Delivery fee'), '0');
  await pressButton('Save');

  expect(callFunction).toHaveBeenCalledWith('saveServiceAreas', {
    serviceAreas: ['47500', '47600'].map((postcode) => buildServiceArea({ postcode, deliveryFeeSen: 0 })),
  });
});

it('restores a removed postcode with Undo', async () => {
  const { pressButton, callFunction } = await renderAreas();

  await pressButton(/^46000/);
  await pressButton('Remove 1 postcode');
  await pressButton('Undo');

  expect(callFunction).toHaveBeenNthCalledWith(1, 'deleteServiceAreas', { postcodes: ['46000'] });
  expect(callFunction).toHaveBeenNthCalledWith(2, 'saveServiceAreas', { serviceAreas: [SERVICE_AREAS[0]] });
});

it('searches by town', async () => {
  await renderAreas();

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'petaling');

  expect(screen.getByText('46000')).toBeOnTheScreen();
  expect(screen.queryByText('47500')).toBeNull();
});
