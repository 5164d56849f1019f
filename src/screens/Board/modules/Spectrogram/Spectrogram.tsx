import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { createLayerHint } from '../shared/createLayerHint';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import { COLUMNS_PER_DRAW, COLUMNS_PER_SECOND, getSpectrogramGeometry, TILE_COLUMNS, TILE_SLOT_COUNT } from './geometry';
import { startPainter, TILE_SLOTS } from './painter';
import Scales from './Scales';
import Tile from './Tile';

const RING_COLUMNS = TILE_SLOT_COUNT * TILE_COLUMNS;
/** A quarter longer than the time between draws, so that a late one does not halt the scroll. */
const SCROLL_MS = 1.25 * 1000 * COLUMNS_PER_DRAW / COLUMNS_PER_SECOND;
/** When the display has skipped readings, the picture jumps instead of falling behind its time axis. */
const MAX_LAG_COLUMNS = 2 * COLUMNS_PER_DRAW;

const Viewport = styled.View`
    position: absolute;
    border-radius: 3px;
    background-color: ${({ theme }) => theme.heatMap[0]};
    overflow: hidden;
    pointer-events: none;
`;

const styles = StyleSheet.create({
    strip: { position: 'absolute', height: '100%', ...createLayerHint('transform') },
});

export default function Spectrogram({ context }: ModuleViewProps): ReactElement | null {
    const marks = useMarks(startPainter, context);
    const geometry = getSpectrogramGeometry(context);
    const { plot, columnWidth } = geometry;

    const newestColumn = marks.get('newest-column');
    const animatedColumn = useDerivedValue(() => withTiming(Number(newestColumn.get()), { duration: SCROLL_MS, easing: Easing.linear }));
    // The strip's origin follows the audio in jumps: transforms are single precision, and a day is millions of points.
    const originColumn = useDerivedValue(() => (Math.floor(Number(newestColumn.get()) / RING_COLUMNS) - 1) * RING_COLUMNS);
    const scrollStyle = useAnimatedStyle(() => {
        const targetColumn = Number(newestColumn.get());
        const rightEdgeColumn = clamp(animatedColumn.get(), targetColumn - MAX_LAG_COLUMNS, targetColumn);
        return { transform: [{ translateX: plot.width - (rightEdgeColumn - originColumn.get()) * columnWidth }] };
    });

    if (plot.width < 1 || plot.height < 1) {
        return null;
    }
    return (
        <>
            <Viewport aria-hidden style={{ left: plot.x, width: plot.width, height: plot.height }}>
                <Animated.View style={[styles.strip, { width: 2 * RING_COLUMNS * columnWidth }, scrollStyle]}>
                    {TILE_SLOTS.map((names) => (
                        <Tile key={names.firstColumn} marks={marks} names={names} geometry={geometry} originColumn={originColumn} />
                    ))}
                </Animated.View>
            </Viewport>
            <Scales context={context} geometry={geometry} />
        </>
    );
}
