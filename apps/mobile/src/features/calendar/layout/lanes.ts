import type { MinuteRange } from './minute-ranges';

interface RangeItem {
  range: MinuteRange;
}

export interface Lane {
  laneIndex: number;
  laneCount: number;
}

interface OverlapGroup<Item> {
  range: MinuteRange;
  items: [Item, ...Item[]];
}

/** Groups the items that overlap directly or through other items, in chronological order. */
export function groupOverlappingItems<Item extends RangeItem>(items: readonly Item[]): OverlapGroup<Item>[] {
  const groups: OverlapGroup<Item>[] = [];
  for (const item of [...items].sort((first, second) => first.range.start - second.range.start)) {
    const group = groups.at(-1);
    if (group && item.range.start < group.range.end) {
      group.items.push(item);
      group.range.end = Math.max(group.range.end, item.range.end);
    } else {
      groups.push({ range: { ...item.range }, items: [item] });
    }
  }
  return groups;
}

/** Puts overlapping items side by side, each in the first lane that is free at its start. */
export function assignLanes<Item extends RangeItem>(items: readonly Item[]): (Item & Lane)[] {
  return groupOverlappingItems(items).flatMap((group) => {
    const laneEnds: number[] = [];
    const assignedItems = group.items.map((item) => {
      const freeIndex = laneEnds.findIndex((end) => end <= item.range.start);
      const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
      laneEnds[laneIndex] = item.range.end;
      return { ...item, laneIndex };
    });
    return assignedItems.map((item) => ({ ...item, laneCount: laneEnds.length }));
  });
}
