import type { ViewStyle } from 'react-native';
import { CARD_RADIUS, type Frame } from '../layout/grid-geometry';

const CARD_MARGIN = 1;

/** Extends a card's touch target over its margin, to its whole frame. */
export const CARD_HIT_SLOP = { top: CARD_MARGIN, bottom: CARD_MARGIN, left: CARD_MARGIN, right: 2 * CARD_MARGIN };

/** Positions a card in its column, with a margin that separates it from adjacent cards. */
export function getCardStyle({ top, left, width, height }: Frame): ViewStyle {
  return {
    position: 'absolute',
    top: top + CARD_MARGIN,
    left: left + CARD_MARGIN,
    width: width - 3 * CARD_MARGIN,
    height: height - 2 * CARD_MARGIN,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  };
}
