import { type ReactElement, useId } from 'react';
import { Defs, Line, LinearGradient, Stop } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { Row } from '@/components/Layout';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import { clamp } from '@/utility/clamp';
import { formatSignedNumber } from '@/utility/formatNumber';
import { getPaletteIndex, PALETTE_NAMES, type PaletteName } from '@/utility/palette';
import Layer from '../shared/Layer';
import LivePath from '../shared/LivePath';
import SmallLabel from '../shared/SmallLabel';
import useMarks, { type Marks } from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import { getRtaGeometry } from './geometry';
import { startPainter } from './painter';
import Scales from './Scales';

interface BarsProps {
    marks: Marks;
    name: string;
    colour: string;
    height: number;
}

/** An amber highlight would not stand out from bars of these colours. */
const COLOURS_NEAR_AMBER: readonly PaletteName[] = ['orange', 'amber', 'yellow', 'lime', 'sand'];
const READOUT_WIDTH_EM = 11;
const MIN_WIDTH_FOR_READOUT = 280;
/** In a shallower plot the bars of an ordinary mix reach the captions. */
const MIN_HEIGHT_FOR_READOUT = 80;

const Captions = styled(Row)<{ $left: number; $top: number }>`
    position: absolute;
    top: ${({ $top }) => $top}px;
    right: 8px;
    left: ${({ $left }) => $left + 8}px;
    justify-content: space-between;
    pointer-events: none;
`;

const Caption = styled(SmallLabel)`
    flex-shrink: 1;
`;

function Bars({ marks, name, colour, height }: BarsProps): ReactElement {
    const gradientId = useId();
    return (
        <>
            <Defs>
                <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
                    <Stop offset={0.45} stopColor={colour} />
                    <Stop offset={1} stopColor={colour} stopOpacity={0.35} />
                </LinearGradient>
            </Defs>
            <LivePath marks={marks} name={name} fill={`url(#${gradientId})`} />
        </>
    );
}

export default function Rta({ context }: ModuleViewProps): ReactElement {
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const geometry = getRtaGeometry(context);
    const { plot } = geometry;
    const { colourIdx, rtaFraction, rtaRefDb, scaleMinDb, scaleMaxDb, weighting } = context.settings;

    const isNearAmber = COLOURS_NEAR_AMBER.includes(PALETTE_NAMES[colourIdx]);
    const highlightColour = palette[getPaletteIndex(isNearAmber ? 'violet' : 'amber')];
    // The light theme's amber is too pale to carry the tag's text.
    const referenceColour = isNearAmber ? highlightColour : colours.warning;
    const referenceY = rtaRefDb >= scaleMinDb && rtaRefDb <= scaleMaxDb ? geometry.getY(rtaRefDb) : null;
    const caption = t(referenceY === null ? 'rta-caption-with-reference' : 'rta-caption', {
        unit: t(`spectrum-unit-${weighting}`),
        fraction: rtaFraction,
        reference: formatSignedNumber(rtaRefDb),
    });
    const isShallow = plot.height < MIN_HEIGHT_FOR_READOUT;
    const readoutFontSize = Math.round(clamp(Math.min(plot.height / 20, plot.width / 36), 12, 20));

    return (
        <>
            <Scales context={context} geometry={geometry} referenceY={referenceY} referenceColour={referenceColour} />
            <Layer {...plot}>
                <Bars marks={marks} name="bands" colour={palette[colourIdx]} height={plot.height} />
                <Bars marks={marks} name="crossing-bands" colour={highlightColour} height={plot.height} />
                <LivePath marks={marks} name="peaks" fill={colours.text} fillOpacity={0.7} />
                {referenceY !== null && (
                    <Line x1={plot.x} y1={referenceY} x2={context.width} y2={referenceY} stroke={referenceColour} strokeDasharray="4 3" />
                )}
            </Layer>
            {context.detail !== 'minimal' && (
                <Captions $left={plot.x} $top={isShallow ? 0 : 4}>
                    <Caption>{caption}</Caption>
                    {!isShallow && plot.width >= MIN_WIDTH_FOR_READOUT && (
                        <LiveText
                            text={marks.get('loudest-band')}
                            label={t('rta-loudest-band')}
                            fontSize={readoutFontSize}
                            width={READOUT_WIDTH_EM * readoutFontSize}
                            align="right"
                        />
                    )}
                </Captions>
            )}
        </>
    );
}
