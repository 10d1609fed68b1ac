import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Pager } from './use-pager';

interface PagerPagesProps {
  pager: Pager;
  renderPage: (pageIndex: number) => ReactNode;
}

/** Renders the current page and the two adjacent ones, so that a swipe has nothing to wait for. */
export function PagerPages({ pager, renderPage }: PagerPagesProps): ReactNode {
  const { pageIndex } = pager;
  return (
    <View style={styles.viewport}>
      {[pageIndex - 1, pageIndex, pageIndex + 1].map((index) => (
        <Page key={index} pager={pager} index={index}>
          {renderPage(index)}
        </Page>
      ))}
    </View>
  );
}

/** A row that follows the pager's horizontal scroll offset. */
export function ScrollingRow({ pager, children }: { pager: Pager; children: ReactNode }): ReactNode {
  const { scrollX, pageWidth, maxScrollX } = pager;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View style={[styles.clipped, { width: pageWidth }]}>
      <Animated.View style={[styles.row, { width: pageWidth + maxScrollX }, scrollStyle]}>{children}</Animated.View>
    </View>
  );
}

function Page({ pager, index, children }: { pager: Pager; index: number; children: ReactNode }): ReactNode {
  const { position, pageWidth, pageIndex } = pager;
  const isAdjacent = index !== pageIndex;
  const swipeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (index - position.get()) * pageWidth }] }));
  return (
    <Animated.View aria-hidden={isAdjacent} style={[{ width: pageWidth }, isAdjacent && styles.adjacent, swipeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  clipped: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
  adjacent: { position: 'absolute', top: 0 },
});
