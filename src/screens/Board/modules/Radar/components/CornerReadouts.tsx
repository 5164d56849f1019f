import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '@/components/Layout';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import MeterCaption from '../../shared/loudness/MeterCaption';
import { createLoudnessScale } from '../../shared/loudness/scale';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';
import type { RadarGeometry } from '../geometry';

interface CornerReadoutsProps {
    context: ModuleContext;
    geometry: RadarGeometry;
    marks: Marks;
}

const CORNERS = [
    { name: 'm', vertical: 'top', horizontal: 'left' },
    { name: 's', vertical: 'top', horizontal: 'right' },
    { name: 'i', vertical: 'bottom', horizontal: 'left' },
    { name: 'truePeak', vertical: 'bottom', horizontal: 'right' },
] as const;

const FONT_SIZES = [64, 56, 48, 40, 34, 28, 24, 20, 18, 16, 14, 12];
const VALUE_WIDTH_EM = 3;
const VALUE_HEIGHT_EM = 1.2;
const CAPTION_WIDTH_EM = 4.2;
const MAX_QUADRANT_SHARE = 0.85;
const CLEARANCE_RADII = 1.04;
/** In a long module the readouts stay within this many radii of the centre. */
const MAX_OFFSET_RADII = 1.9;

const Corner = styled.View<{ $isTop: boolean; $isLeft: boolean }>`
    position: absolute;
    flex-direction: ${({ $isTop }) => ($isTop ? 'column' : 'column-reverse')};
    align-items: ${({ $isLeft }) => ($isLeft ? 'flex-start' : 'flex-end')};
`;

function getCaptionSize(fontSize: number): number {
    return Math.max(10, Math.round(fontSize * 0.34));
}

/** The largest size at which a figure in a corner, and the caption inside it, stay clear of the dial. */
function findFontSize(halfWidth: number, halfHeight: number, radius: number): number | undefined {
    const isClearOfDial = (width: number, height: number): boolean => {
        return Math.max(width / halfWidth, height / halfHeight) <= MAX_QUADRANT_SHARE
            && Math.hypot(halfWidth - width, halfHeight - height) > radius * CLEARANCE_RADII;
    };
    return FONT_SIZES.find((fontSize) => {
        const captionSize = getCaptionSize(fontSize);
        const valueHeight = fontSize * VALUE_HEIGHT_EM;
        return isClearOfDial(fontSize * VALUE_WIDTH_EM, valueHeight)
            && isClearOfDial(captionSize * CAPTION_WIDTH_EM, valueHeight + captionSize);
    });
}

/** Four figures, as large as the corners around the dial allow. */
export default function CornerReadouts({ context, geometry: { centre: radius }, marks }: CornerReadoutsProps): ReactElement | null {
    const { colours } = useTheme();
    const halfWidth = Math.min(context.width / 2, radius * MAX_OFFSET_RADII);
    const halfHeight = Math.min(context.height / 2, radius * MAX_OFFSET_RADII);
    const fontSize = findFontSize(halfWidth, halfHeight, radius);
    if (!fontSize) {
        return null;
    }
    const captionSize = getCaptionSize(fontSize);

    return (
        <>
            {CORNERS.map(({ name, vertical, horizontal }) => {
                const unit = name === 'truePeak' ? 'dBTP' : createLoudnessScale(context).unit;
                const position = { [vertical]: context.height / 2 - halfHeight, [horizontal]: context.width / 2 - halfWidth };
                return (
                    <Corner key={name} $isTop={vertical === 'top'} $isLeft={horizontal === 'left'} style={position}>
                        <LiveText
                            text={marks.get(name)}
                            label={t('loudness-readout-label', { name: t(`loudness-${name}`), unit })}
                            fontSize={fontSize}
                            width={fontSize * VALUE_WIDTH_EM}
                            align={horizontal}
                            colours={[colours.text, colours.danger]}
                            colourIndex={marks.get(`${name}-over`)}
                            testID={`radar-${name}`}
                        />
                        <Row $gap={captionSize / 3} aria-hidden>
                            <MeterCaption $fontSize={captionSize} $colour="text">{t(`loudness-${name}-short`)}</MeterCaption>
                            <MeterCaption $fontSize={captionSize}>{unit}</MeterCaption>
                        </Row>
                    </Corner>
                );
            })}
        </>
    );
}
