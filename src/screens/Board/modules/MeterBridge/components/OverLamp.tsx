import { type ReactElement, useEffect, useState } from 'react';
import { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { FONTS, TOUCH_TARGET } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Text } from '@/components/Typography';
import { t } from '@/localisation';
import { defineLevelAnalysis, type LevelReading } from '@/metering/level/levelAnalysis';
import { getSourceName } from '@/utility/connectionText';
import Layer from '../../shared/Layer';
import { formatRectangle } from '../../shared/pathData';
import type { StripProps } from './types';

const CHANNEL_LAMP_HEIGHT = 6;

const ClearButton = styled(Touchable)`
    position: absolute;
    align-items: center;
    justify-content: center;
    height: ${TOUCH_TARGET}px;
`;

const Lamp = styled(Text).attrs({ $colour: 'onAccent', allowFontScaling: false })`
    padding: 2px 6px;
    border-radius: 4px;
    overflow: hidden;
    background-color: ${({ theme }) => theme.colours.danger};
    font-family: ${FONTS.semiBold};
    font-size: 12px;
`;

/** The reading at which the latched channels last changed. It stays subscribed on other tabs, so that no over is missed. */
function useLatchedOvers({ context, strip }: StripProps): LevelReading | null {
    const [latched, setLatched] = useState<LevelReading | null>(null);
    useEffect(() => {
        let overMask = 0;
        setLatched(null);
        return context.subscribe(strip.source.id, defineLevelAnalysis(context.settings), (reading) => {
            if (reading.overMask !== overMask) {
                overMask = reading.overMask;
                setLatched(reading);
            }
        });
    }, [context, strip.source.id]);
    return latched;
}

/** Marks each channel that has reached full scale, until it is tapped. */
export default function OverLamp(props: StripProps): ReactElement | null {
    const { context, layout: { pitch, barWidth }, strip } = props;
    const { colours } = useTheme();
    const latched = useLatchedOvers(props);
    if (!latched?.overMask) {
        return null;
    }

    const { bars, source } = strip;
    const overChannels = strip.channels.filter((channel) => latched.overMask & (1 << channel));
    const lamps = overChannels.map((channel) => {
        const left = bars.x + strip.channels.indexOf(channel) * pitch;
        return formatRectangle(left, bars.y, left + barWidth, bars.y + CHANNEL_LAMP_HEIGHT);
    });
    const speakers = overChannels.map((channel) => source.speakers[channel]).join(', ');

    return (
        <>
            <Layer {...bars} height={CHANNEL_LAMP_HEIGHT}><Path d={lamps.join('')} fill={colours.danger} /></Layer>
            <ClearButton
                aria-label={t('bridge-clear-over', { name: getSourceName(source), speakers })}
                style={{ left: strip.left, top: bars.y, width: strip.width }}
                onPress={latched.clearOvers}
            >
                {context.detail !== 'minimal' && <Lamp>{t('bridge-over')}</Lamp>}
            </ClearButton>
        </>
    );
}
