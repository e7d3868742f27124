import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing';
import { spacing } from '../../theme';
import { Screen } from './Screen';
import { Text } from './Text';
import { showToast } from './toast';

it('sits at the bottom edge of a screen without a footer', async () => {
  await renderScreen(() => <Screen title="Cart" />);

  await act(() => showToast({ message: 'Saved' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: spacing.md });
});

it('moves above a footer that is laid out while it shows', async () => {
  await renderScreen(() => <Screen title="Cart" footer={<Text>Checkout</Text>} />);
  await act(() => showToast({ message: 'Saved' }));

  await fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: { layout: { height: 120 } },
  });

  expect(screen.getByTestId('toast')).toHaveStyle({ marginBottom: 120 + spacing.md });
});
