import { memo, type ReactElement, useMemo } from 'react';
import { Column, Row } from '@/components/Layout';
import { createLoudnessScale } from '../../shared/loudness/scale';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';
import { createReadoutGrid } from '../readoutGrid';
import ReadoutTile from './ReadoutTile';

interface ReadoutsProps {
    context: ModuleContext;
    marks: Marks;
    width: number;
    height: number;
    isLraSettled: boolean;
}

function Readouts({ context, marks, width, height, isLraSettled }: ReadoutsProps): ReactElement {
    const { settings } = context;
    const grid = useMemo(() => createReadoutGrid({ width, height }, settings), [width, height, settings]);
    const { unit } = createLoudnessScale(context);
    const units = { m: unit, s: unit, i: unit, maxM: unit, maxS: unit, lra: 'LU', truePeak: 'dBTP' };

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
                            unit={units[cell.name]}
                            colourIdx={settings.colourIdx}
                            isUnsettled={cell.name === 'lra' && !isLraSettled}
                        />
                    ))}
                </Row>
            ))}
        </Column>
    );
}

export default memo(Readouts);
