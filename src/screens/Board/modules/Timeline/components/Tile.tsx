import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../../shared/Layer';
import LivePath from '../../shared/LivePath';
import { TRACE_STROKE } from '../../shared/loudness/traceStroke';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';
import type { TimelineGeometry } from '../geometry';
import ZoneGradient from './ZoneGradient';

interface TileProps {
    slot: number;
    width: number;
    context: ModuleContext;
    geometry: TimelineGeometry;
    marks: Marks;
}

const styles = StyleSheet.create({
    tile: { position: 'absolute' },
});

/** Draws the HistoryTile in `slot`. Each has its own Svg, so only the one under the playhead is redrawn. */
function Tile({ slot, width, context, geometry: { plotHeight, loudnessHeight }, marks }: TileProps): ReactElement {
    const { colours } = useTheme();
    const id = useId();
    const offset = marks.get(`offset-${slot}`);
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: Number(offset.get()) }] }));
    const tracePaint = `url(#${id}trace)`;

    return (
        <Animated.View style={[styles.tile, { width, height: plotHeight }, offsetStyle]}>
            <Layer width={width} height={plotHeight}>
                <Defs>
                    <ZoneGradient id={`${id}area`} context={context} laneHeight={loudnessHeight} floorOpacity={0.03} opacity={0.42} />
                    <ZoneGradient id={`${id}trace`} context={context} laneHeight={loudnessHeight} floorOpacity={0.7} opacity={1} />
                    <Pattern id={`${id}hatch`} patternUnits="userSpaceOnUse" width={8} height={8}>
                        <Rect width={8} height={8} fill={colours.warning} fillOpacity={0.12} />
                        <Path d="M-2 2l4-4M0 8l8-8M6 10l4-4" stroke={colours.warning} strokeOpacity={0.7} />
                    </Pattern>
                </Defs>
                <LivePath marks={marks} name={`area-${slot}`} fill={`url(#${id}area)`} />
                <LivePath marks={marks} name={`trace-${slot}`} fill={tracePaint} stroke={tracePaint} {...TRACE_STROKE} />
                <LivePath marks={marks} name={`peaks-${slot}`} fill={colours.gridStrong} />
                <LivePath marks={marks} name={`overs-${slot}`} fill={colours.danger} />
                <LivePath marks={marks} name={`gaps-${slot}`} fill={`url(#${id}hatch)`} />
            </Layer>
        </Animated.View>
    );
}

export default memo(Tile);
