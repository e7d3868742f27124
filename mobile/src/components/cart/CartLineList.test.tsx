import { createCartLine } from '@petik/domain';
import { buildProduct } from '@petik/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { selectCartLines, selectCartSummary, useAppSelector } from '../../store';
import { renderScreen } from '../../testing';
import { CartLineList } from './CartLineList';

function ConnectedCartLineList() {
  return <CartLineList summary={useAppSelector(selectCartSummary)} />;
}

/** Returns the event of one finger that has moved left by `distance` points. */
function createTouchEvent(distance: number) {
  const touch = {
    touchActive: true,
    currentTimeStamp: distance + 1,
    currentPageX: -distance,
    currentPageY: 0,
    previousPageX: 0,
    previousPageY: 0,
  };
  return {
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: touch.currentTimeStamp,
    },
  };
}

async function swipeRowLeft(distance: number) {
  const [row] = screen.container.queryAll(({ props }) => props.manipulationModes !== undefined);
  await act(() => row?.props.onResponderGrant(createTouchEvent(0)));
  await act(() => row?.props.onResponderMove(createTouchEvent(distance)));
  await act(() => row?.props.onResponderRelease(createTouchEvent(distance)));
}

it('unlocks scrolling when a swipe removes a line', async () => {
  const product = buildProduct();
  const setNativeProps = jest.spyOn(FlatList.prototype, 'setNativeProps');
  const { store } = await renderScreen(ConnectedCartLineList, {
    products: [product],
    cartLines: [createCartLine({ product, qty: 2, isApprovedBusiness: false })],
  });

  await swipeRowLeft(600);

  await waitFor(() => expect(selectCartLines(store.getState())).toEqual([]));
  expect(setNativeProps).toHaveBeenLastCalledWith({ scrollEnabled: true });
});
