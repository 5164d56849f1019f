import { memo, type ReactElement, useMemo } from 'react';
import { Column, Row } from '@/components/Layout';
import { t } from '@/localisation';
import { createLoudnessScale } from '../../shared/loudness/scale';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';
import { createReadoutGrid, type ReadoutCell, type ReadoutName } from '../readoutGrid';
import { isTextFitting } from '../textFit';
import ReadoutTile from './ReadoutTile';

interface ReadoutsProps {
    context: ModuleContext;
    marks: Marks;
    width: number;
    height: number;
    isLraSettled: boolean;
}

/** Side by side, these are abbreviated together or not at all. */
const COUNTERPARTS: Partial<Record<ReadoutName, ReadoutName>> = { m: 's', s: 'm', maxM: 'maxS', maxS: 'maxM' };

function Readouts({ context, marks, width, height, isLraSettled }: ReadoutsProps): ReactElement {
    const { settings } = context;
    const grid = useMemo(() => createReadoutGrid({ width, height }, settings), [width, height, settings]);
    const { unit } = createLoudnessScale(context);
    const units = { m: unit, s: unit, i: unit, maxM: unit, maxS: unit, lra: 'LU', truePeak: 'dBTP' };

    const isUnsettled = (name: ReadoutName): boolean => name === 'lra' && !isLraSettled;
    const getTitle = (name: ReadoutName, isShort = false): string => {
        return t(`loudness-${isUnsettled(name) ? 'lra-unsettled' : name}${isShort ? '-short' : ''}`);
    };
    const hasRoomForTitle = (cell: ReadoutCell): boolean => {
        return isTextFitting(`${getTitle(cell.name)} ${units[cell.name]}`, grid.captionSize, cell.width - 2 * grid.padding - grid.gap);
    };
    const getCaption = (cell: ReadoutCell, row: ReadoutCell[]): string => {
        const pair = row.filter(({ name }) => name === cell.name || name === COUNTERPARTS[cell.name]);
        return getTitle(cell.name, !pair.every(hasRoomForTitle));
    };

    return (
        <Column $gap={grid.gap}>
            {grid.rows.map((row) => (
                <Row key={row[0].name} $gap={grid.gap}>
                    {row.map((cell) => (
                        <ReadoutTile
                            key={cell.name}
                            cell={cell}
                            grid={grid}
                            marks={marks}
                            title={getTitle(cell.name)}
                            caption={getCaption(cell, row)}
                            unit={units[cell.name]}
                            isUnsettled={isUnsettled(cell.name)}
                        />
                    ))}
                </Row>
            ))}
        </Column>
    );
}

export default memo(Readouts);
