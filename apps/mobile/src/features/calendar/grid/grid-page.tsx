import { useColors } from '@salon/ui/theme/colors';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toVerticalFrame } from '../layout/grid-geometry';
import type { GridOptions } from '../layout/page-layout';
import { usePageLayout } from '../use-page-layout';
import { GridColumn } from './grid-column';
import { HourLines } from './time-axis';

interface GridPageProps {
  pageIndex: number;
  options: GridOptions;
}

/** The columns of one day or week. It is memoized, so that a swipe renders only the page that becomes adjacent. */
export const GridPage = memo(function GridPage({ pageIndex, options }: GridPageProps): ReactNode {
  const colors = useColors();
  const { columns, columnWidth } = usePageLayout(pageIndex, options).layout;

  return (
    <>
      {columns.map(({ closedRanges }, columnIndex) =>
        closedRanges.map((range) => (
          <View
            key={range.start}
            style={[
              styles.closedRange,
              toVerticalFrame(range),
              { left: columnIndex * columnWidth, width: columnWidth, backgroundColor: colors.surfaceMuted },
            ]}
          />
        )),
      )}
      <HourLines />
      {columns.map((column) => (
        <GridColumn
          key={`${column.date}/${column.staffMember?.id}`}
          column={column}
          width={columnWidth}
          options={options}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({ closedRange: { position: 'absolute' } });
