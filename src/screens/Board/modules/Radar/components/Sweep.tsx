import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Line, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../../shared/Layer';
import type { Marks } from '../../shared/useMarks';
import { formatSector, type RadarGeometry } from '../geometry';

const FADE_LAYER_COUNT = 5;
const FADE_LAYER_OPACITY = 0.25;
/** Each layer thins out to nothing over this angle, in this many wedges. */
const FEATHER_TURNS = 0.17;
const FEATHER_WEDGE_COUNT = 16;

/** SVG has no conic gradient. Strong wedges side by side show seams, so the fade is a few faint, overlapping sectors with soft edges. */
function listFadeSectors(): Array<{ start: number; end: number; opacity: number }> {
    const wedgeTurns = FEATHER_TURNS / FEATHER_WEDGE_COUNT;
    const sectors = [];
    for (let layer = 0; layer < FADE_LAYER_COUNT; layer++) {
        sectors.push({ start: 0, end: layer * FEATHER_TURNS, opacity: FADE_LAYER_OPACITY });
        for (let wedge = 0; wedge < FEATHER_WEDGE_COUNT; wedge++) {
            const start = layer * FEATHER_TURNS + wedge * wedgeTurns;
            sectors.push({ start, end: start + wedgeTurns, opacity: FADE_LAYER_OPACITY * (1 - wedge / FEATHER_WEDGE_COUNT) });
        }
    }
    return sectors.filter(({ start, end }) => end > start);
}

/** The sweep line, and the fade over the oldest history ahead of it. They are drawn once and turned by a transform. */
export default function Sweep({ geometry, marks }: { geometry: RadarGeometry; marks: Marks }): ReactElement {
    const { colours } = useTheme();
    const { diameter, centre, plotRadius } = geometry;
    const turns = marks.get('sweep');
    const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${Number(turns.get()) * 360}deg` }] }));

    return (
        <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
            <Layer width={diameter} height={diameter}>
                {listFadeSectors().map(({ start, end, opacity }, index) => (
                    <Path key={index} d={formatSector(geometry, start, end)} fill={colours.plot} fillOpacity={opacity} />
                ))}
                <Line x1={centre} x2={centre} y1={centre} y2={centre - plotRadius} stroke={colours.text} strokeWidth={1.5} />
            </Layer>
        </Animated.View>
    );
}
