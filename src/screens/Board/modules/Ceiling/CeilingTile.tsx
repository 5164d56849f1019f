import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import { clamp } from '@/utility/clamp';
import Glow from '../shared/room/Glow';
import type { Marks } from '../shared/useMarks';
import type { Tile } from './geometry';

interface CeilingTileProps {
    tile: Tile;
    marks: Marks;
    colour: string;
    hasLabels: boolean;
}

const MIN_HEIGHT_FOR_SHARE = 30;
const MIN_WIDTH_FOR_SHARE = 60;
/** The glow is larger than its tile, so that light reaches the corners. */
const GLOW_SCALE = 1.7;

const Container = styled.View<{ $isLeft: boolean }>`
    position: absolute;
    align-items: ${({ $isLeft }) => ($isLeft ? 'flex-start' : 'flex-end')};
    border-radius: 5px;
    background-color: ${({ theme }) => theme.colours.plot};
    overflow: hidden;
`;

const SpeakerName = styled(Label).attrs({ allowFontScaling: false })`
    font-size: 11px;
    line-height: 13px;
`;

/** The text is in the outer corner, clear of the particles, which stay between the speakers. */
export default function CeilingTile({ tile, marks, colour, hasLabels }: CeilingTileProps): ReactElement {
    const { x, y, width, height } = tile.bounds;
    const isLeft = tile.azimuth > 0;
    const fontSize = clamp(Math.round(Math.min(width, height) / 7), 11, 28);
    const paddingVertical = clamp(Math.round((height - MIN_HEIGHT_FOR_SHARE) / 10), 1, 12);
    const glowSize = GLOW_SCALE * Math.sqrt(width * height);

    return (
        <Container $isLeft={isLeft} style={{ left: x, top: y, width, height, paddingVertical, paddingHorizontal: paddingVertical + 3 }}>
            <Glow marks={marks} name={tile.glowMark} centre={{ x: width / 2, y: height / 2 }} diameter={glowSize} colour={colour} />
            {hasLabels && <SpeakerName $colour="textSecondary">{tile.speaker}</SpeakerName>}
            {hasLabels && height >= MIN_HEIGHT_FOR_SHARE && width >= MIN_WIDTH_FOR_SHARE && (
                <LiveText
                    text={marks.get(tile.shareMark)}
                    label={t('ceiling-speaker-share', { speaker: tile.speaker })}
                    fontSize={fontSize}
                    width={fontSize * 3.1}
                    align={isLeft ? 'left' : 'right'}
                    testID={tile.shareMark}
                />
            )}
        </Container>
    );
}
