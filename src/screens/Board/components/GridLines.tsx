import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { COLUMN_COUNT } from '@/store/board/grid';
import { MODULE_GAP, type Size } from '../arrangement/frames';

const Line = styled.View`
    position: absolute;
    background-color: ${({ theme }) => theme.colours.grid};
`;

const ColumnLine = styled(Line)`
    top: ${MODULE_GAP}px;
    bottom: ${MODULE_GAP}px;
    width: ${StyleSheet.hairlineWidth}px;
`;

const RowLine = styled(Line)`
    left: ${MODULE_GAP}px;
    right: ${MODULE_GAP}px;
    height: ${StyleSheet.hairlineWidth}px;
`;

function getLineOffsets(cellCount: number, cellLength: number): number[] {
    return Array.from({ length: cellCount - 1 }, (_value, index) => Math.round((index + 1) * cellLength + MODULE_GAP / 2));
}

/** The cells that modules snap to. Views rather than an Svg, whose bitmap would be as large as the whole scrolling board. */
function GridLines({ cell, rowCount }: { cell: Size; rowCount: number }): ReactElement {
    return (
        <>
            {getLineOffsets(COLUMN_COUNT, cell.width).map((left) => <ColumnLine key={left} style={{ left }} />)}
            {getLineOffsets(rowCount, cell.height).map((top) => <RowLine key={top} style={{ top }} />)}
        </>
    );
}

export default memo(GridLines);
