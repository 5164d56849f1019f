import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { applyOpacity } from '@/components/theme';
import { t } from '@/localisation';
import MeterCaption from '../../shared/loudness/MeterCaption';
import type { Marks } from '../../shared/useMarks';
import type { ReadoutCell, ReadoutGrid } from '../readoutGrid';
import { isTextFitting } from '../textFit';

interface ReadoutTileProps {
    cell: ReadoutCell;
    grid: ReadoutGrid;
    marks: Marks;
    unit: string;
    /** Tints the integrated readout, which is the figure that gets delivered. */
    colourIdx: number;
    isUnsettled: boolean;
}

const Tile = styled.View<{ $padding: number }>`
    padding-top: ${({ $padding }) => $padding * 0.7}px;
    padding-bottom: ${({ $padding }) => $padding * 0.3}px;
    border-radius: 6px;
`;

const Captions = styled.View<{ $padding: number }>`
    flex-direction: row;
    justify-content: space-between;
    padding: 0px ${({ $padding }) => $padding + 1}px;
`;

const ValueArea = styled.View`
    flex: 1;
    justify-content: center;
`;

export default function ReadoutTile({ cell, grid, marks, unit, colourIdx, isUnsettled }: ReadoutTileProps): ReactElement {
    const { colours, palette } = useTheme();
    const { name, width, height, fontSize } = cell;
    const { captionSize, padding } = grid;
    const titleKey = isUnsettled ? 'lra-unsettled' : name;
    const title = t(`loudness-${titleKey}`);
    const hasRoomForTitle = isTextFitting(`${title} ${unit}`, captionSize, width - 2 * padding);
    const backgroundColor = name === 'i' ? applyOpacity(palette[colourIdx], 0.12) : colours.plot;

    return (
        <Tile $padding={padding} style={{ width, height, backgroundColor }}>
            <Captions $padding={padding} aria-hidden>
                <MeterCaption $fontSize={captionSize} $colour={name === 'i' ? 'text' : 'textSecondary'}>
                    {hasRoomForTitle ? title : t(`loudness-${titleKey}-short`)}
                </MeterCaption>
                <MeterCaption $fontSize={captionSize}>{unit}</MeterCaption>
            </Captions>
            <ValueArea>
                <LiveText
                    text={marks.get(name)}
                    label={t('loudness-readout-label', { name: title, unit })}
                    fontSize={fontSize}
                    width={width}
                    align="center"
                    colours={[isUnsettled ? colours.textSecondary : colours.text, colours.danger]}
                    colourIndex={marks.get(`${name}-over`)}
                    testID={`readout-${name}`}
                />
            </ValueArea>
        </Tile>
    );
}
