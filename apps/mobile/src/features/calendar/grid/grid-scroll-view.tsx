import { useColors } from '@salon/ui/theme/colors';
import { useRef, type ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import { usePullToRefresh } from '../../../components/use-pull-to-refresh';
import type { VerticalScroll } from '../gestures/use-vertical-scroll';
import { FLOATING_BUTTON_CLEARANCE } from '../layout/grid-geometry';

interface GridScrollViewProps {
  verticalScroll: VerticalScroll;
  initialMinute: number;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
}

export function GridScrollView({ verticalScroll, initialMinute, onRefresh, children }: GridScrollViewProps): ReactNode {
  const { scrollViewRef, scrollY, scrollToMinute } = verticalScroll;
  const colors = useColors();
  const refreshProps = usePullToRefresh(onRefresh);
  const hasInitialOffsetRef = useRef(false);
  const trackScrollOffset = useAnimatedScrollHandler(({ contentOffset }) => scrollY.set(contentOffset.y));

  function setInitialOffset(_contentWidth: number, contentHeight: number): void {
    // A grid that mounts below another screen can have no height until it is shown.
    if (hasInitialOffsetRef.current || contentHeight === 0) return;
    hasInitialOffsetRef.current = true;
    scrollToMinute(initialMinute, { animated: false });
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      onScroll={trackScrollOffset}
      onContentSizeChange={setInitialOffset}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { backgroundColor: colors.surface }]}
    >
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexDirection: 'row', paddingBottom: FLOATING_BUTTON_CLEARANCE } });
