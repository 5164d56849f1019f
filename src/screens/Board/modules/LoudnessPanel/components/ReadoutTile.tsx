import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import MeterCaption from '../../shared/loudness/MeterCaption';
import type { Marks } from '../../shared/useMarks';
import type { ReadoutCell, ReadoutGrid } from '../readoutGrid';

interface ReadoutTileProps {
    cell: ReadoutCell;
    grid: ReadoutGrid;
    marks: Marks;
    /** The full name, for screen readers. `caption` is the name that is drawn. */
    title: string;
    caption: string;
    unit: string;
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

export default function ReadoutTile(props: ReadoutTileProps): ReactElement {
    const { cell, grid, marks, title, caption, unit, isUnsettled } = props;
    const { colours } = useTheme();
    const { name, width, height, fontSize } = cell;
    const { captionSize, padding } = grid;
    const backgroundColor = name === 'i' ? colours.control : colours.plot;

    return (
        <Tile $padding={padding} style={{ width, height, backgroundColor }}>
            <Captions $padding={padding} aria-hidden>
                <MeterCaption $fontSize={captionSize} $colour={name === 'i' ? 'text' : 'textSecondary'}>
                    {caption}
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
