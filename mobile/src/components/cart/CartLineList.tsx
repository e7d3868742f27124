import type { CartSummary } from '@petik/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useWindowDimensions, type FlatList } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { useRemoveCartLines } from '../../hooks/useRemoveCartLines';
import { useTranslation } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Row, Text } from '../ui';
import { CartLineRow } from './CartLineRow';
import { CartTotals } from './CartTotals';

const SWIPE_TO_REMOVE_PERCENT = 35;

/** The row counts as gone shortly before its spring comes to rest. */
const SWIPE_SPRING = { tension: 120, friction: 16, restSpeedThreshold: 400, restDisplacementThreshold: 24 };

/** Shows behind a swiped row. It repeats the row's outline, so that nothing shows while the row is at rest. */
function SwipeBackdrop({ isFirst, isLast }: { isFirst: boolean; isLast: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <Row
      aria-hidden
      isFlexible
      justify="flex-end"
      style={[styles.backdrop, isFirst && styles.first, isLast && styles.last]}
    >
      <Icon icon={Trash} color="dangerText" />
      <Text variant="bodyBold" color="dangerText">
        {t('common.actions.remove')}
      </Text>
    </Row>
  );
}

export function CartLineList({ summary }: { summary: CartSummary }) {
  const { width } = useWindowDimensions();
  const removeCartLines = useRemoveCartLines();
  const styles = useStyles();
  // A swipe can start on a button, and must not end by pressing it.
  const [swipingProductId, setSwipingProductId] = useState<string | null>(null);
  const listRef = useRef<FlatList>(null);
  const getPosition = (index: number) => ({
    isFirst: index === 0,
    isLast: index === summary.lines.length - 1,
  });

  function removeSwipedLine(productId: string) {
    // A swipe locks scrolling, and the row's timer that would unlock it ends when the row unmounts.
    listRef.current?.setNativeProps({ scrollEnabled: true });
    setSwipingProductId(null);
    removeCartLines([productId]);
  }

  return (
    <SwipeListView
      listViewRef={(list: unknown) => {
        // The typings name SwipeListView, but the library passes its FlatList.
        listRef.current = list as FlatList | null;
      }}
      data={summary.lines}
      keyExtractor={({ line }) => line.productId}
      renderItem={({ item, index }) => (
        <CartLineRow
          evaluatedLine={item}
          isSwiping={item.line.productId === swipingProductId}
          {...getPosition(index)}
        />
      )}
      renderHiddenItem={({ index }) => <SwipeBackdrop {...getPosition(index)} />}
      ListFooterComponent={<CartTotals summary={summary} />}
      contentContainerStyle={styles.content}
      extraData={swipingProductId}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={spacing.md}
      rightOpenValue={-width}
      swipeToOpenPercent={SWIPE_TO_REMOVE_PERCENT}
      swipeGestureBegan={setSwipingProductId}
      onRowDidClose={() => setSwipingProductId(null)}
      onRowDidOpen={removeSwipedLine}
      {...SWIPE_SPRING}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: spacing.sm },
  backdrop: { paddingHorizontal: spacing.xl, backgroundColor: colors.dangerBackground },
  first: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
}));
