import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import { clamp } from '@/utility/clamp';
import Glow from '../shared/room/Glow';
import SmallLabel from '../shared/SmallLabel';
import type { Marks } from '../shared/useMarks';
import { SHARE_WIDTH_EM, type Tile } from './geometry';

interface CeilingTileProps {
    tile: Tile;
    marks: Marks;
    colour: string;
    hasLabels: boolean;
}

const MIN_HEIGHT_FOR_SHARE = 30;
const MIN_WIDTH_FOR_SHARE = 70;
/** The glow is larger than its tile, so that light reaches the corners. */
const GLOW_SCALE = 2.2;

const Container = styled.View`
    position: absolute;
    border-radius: 5px;
    background-color: ${({ theme }) => theme.colours.plot};
    overflow: hidden;
`;

const TextCorner = styled.View<{ $isLeft: boolean; $isRear: boolean; $padding: number }>`
    flex: 1;
    align-items: ${({ $isLeft }) => ($isLeft ? 'flex-start' : 'flex-end')};
    justify-content: ${({ $isRear }) => ($isRear ? 'flex-end' : 'flex-start')};
    padding: ${({ $padding }) => `${$padding}px ${$padding + 3}px`};
    border: 1px solid ${({ theme }) => theme.colours.grid};
    border-radius: 5px;
`;

/** The text is in the outer corner, clear of the particles, which stay between the speakers. */
export default function CeilingTile({ tile, marks, colour, hasLabels }: CeilingTileProps): ReactElement {
    const { x, y, width, height } = tile.bounds;
    const isLeft = tile.azimuth > 0;
    const fontSize = clamp(Math.round(Math.min(width, height) / 7), 11, 28);
    const padding = clamp(Math.round((Math.min(width, height) - MIN_HEIGHT_FOR_SHARE) / 14), 0, 12);
    const glowDiameter = GLOW_SCALE * Math.sqrt(width * height);

    return (
        <Container style={{ left: x, top: y, width, height }}>
            <Glow marks={marks} name={tile.glowMark} centre={{ x: width / 2, y: height / 2 }} diameter={glowDiameter} colour={colour} />
            <TextCorner $isLeft={isLeft} $isRear={Math.abs(tile.azimuth) > 90} $padding={padding}>
                {hasLabels && <SmallLabel>{tile.speaker}</SmallLabel>}
                {hasLabels && height >= MIN_HEIGHT_FOR_SHARE && width >= MIN_WIDTH_FOR_SHARE && (
                    <LiveText
                        text={marks.get(tile.shareMark)}
                        label={t('ceiling-speaker-share', { speaker: tile.speaker })}
                        fontSize={fontSize}
                        width={fontSize * SHARE_WIDTH_EM}
                        align={isLeft ? 'left' : 'right'}
                        testID={tile.shareMark}
                    />
                )}
            </TextCorner>
        </Container>
    );
}
