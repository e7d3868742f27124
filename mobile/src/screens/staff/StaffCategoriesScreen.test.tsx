import { buildCategory, buildProduct, buildUser } from '@petik/domain/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing';
import { StaffCategoriesScreen } from './StaffCategoriesScreen';

async function renderCategories() {
  const succeed = () => ({ kind: 'ok' }) as const;
  const view = await renderScreen(StaffCategoriesScreen, {
    profile: buildUser({ role: 'staff' }),
    products: [buildProduct({ categoryId: 'leafy' })],
    categories: [buildCategory(), buildCategory({ id: 'herbs', names: { en: 'Herbs' }, sortOrder: 1 })],
    functions: { saveCategory: succeed, reorderCategories: succeed, deleteCategory: succeed },
  });
  const pressButton = async (name: string | RegExp) =>
    view.user.press(await screen.findByRole('button', { name }));
  return { callFunction: view.services.callFunction, pressButton };
}

it('adds a category with a name in one language', async () => {
  const { pressButton, callFunction } = await renderCategories();

  await pressButton('Add category');
  await fireEvent.changeText(await screen.findByLabelText('Name in Malay'), 'Ubi');
  await pressButton('Save');

  expect(callFunction).toHaveBeenCalledWith('saveCategory', {
    categoryId: 'test-id-1',
    fields: { names: { ms: 'Ubi' }, imageUrl: null },
  });
});

it('saves a new order', async () => {
  const { pressButton, callFunction } = await renderCategories();

  await pressButton('Reorder');
  await pressButton('Move Herbs up');
  await pressButton('Save order');

  expect(callFunction).toHaveBeenCalledWith('reorderCategories', { categoryIds: ['herbs', 'leafy'] });
});

it('restores a deleted category with Undo', async () => {
  const { pressButton, callFunction } = await renderCategories();

  await pressButton(/^Herbs/);
  await pressButton('Delete category');
  await pressButton('Undo');

  expect(callFunction).toHaveBeenNthCalledWith(1, 'deleteCategory', { categoryId: 'herbs' });
  expect(callFunction).toHaveBeenNthCalledWith(
    2,
    'saveCategory',
    expect.objectContaining({ categoryId: 'herbs' }),
  );
});

it('does not offer to delete a category that has products', async () => {
  const { pressButton } = await renderCategories();

  await pressButton(/^Leafy greens/);

  expect(await screen.findByLabelText('Name in English')).toHaveDisplayValue('Leafy greens');
  expect(screen.queryByText('Delete category')).toBeNull();
});
