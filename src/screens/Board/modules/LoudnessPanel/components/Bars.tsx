import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Defs, Line, LinearGradient, Rect } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import { createLayerHint } from '../../shared/createLayerHint';
import Layer from '../../shared/Layer';
import { createLoudnessScale, getScaleFraction, listLoudnessTicks } from '../../shared/loudness/scale';
import TargetTag from '../../shared/loudness/TargetTag';
import useInterpolatedMark from '../../shared/loudness/useInterpolatedMark';
import { renderZoneStops } from '../../shared/loudness/zoneStops';
import ScaleLabel from '../../shared/ScaleLabel';
import type { Marks } from '../../shared/useMarks';
import type { ModuleContext } from '../../types';

interface BarsProps {
    context: ModuleContext;
    marks: Marks;
    width: number;
    height: number;
    zoom: number;
}

const BAR_GAP = 3;
const MAX_BAR_HEIGHT = 44;

const Track = styled.View`
    position: absolute;
    border-radius: 3px;
    overflow: hidden;
`;

const styles = StyleSheet.create({
    cover: { position: 'absolute', width: '100%', height: '100%', ...createLayerHint('transform') },
});

/** Covers the part of a bar above its reading, so that the bar's zones are drawn only once. */
function Cover({ marks, name, width }: { marks: Marks; name: string; width: number }): ReactElement {
    const backgroundColor = useTheme().colours.plot;
    const fraction = useInterpolatedMark(marks, name);
    const style = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));
    return <Animated.View style={[styles.cover, { backgroundColor }, style]} />;
}

/** Momentary and short-term loudness against the target guide and its tolerance band. */
function Bars({ context, marks, width, height, zoom }: BarsProps): ReactElement {
    const theme = useTheme();
    const gradientId = useId();
    const scale = createLoudnessScale(context);
    const { colours } = theme;

    const fontSize = Math.round(11 * zoom);
    const left = Math.round(fontSize * 1.6);
    const barWidth = width - left;
    const scaleHeight = fontSize * 1.4 + BAR_GAP;
    const barHeight = Math.floor(Math.min(MAX_BAR_HEIGHT * zoom, (height - scaleHeight - fontSize - BAR_GAP) / 2));
    const top = Math.round((height - 2 * barHeight - BAR_GAP - scaleHeight) * 0.7);
    const bottom = top + 2 * barHeight + BAR_GAP;
    const labelY = bottom + BAR_GAP + fontSize * 0.7;
    const bars = [{ name: 'm', y: top }, { name: 's', y: bottom - barHeight }] as const;

    const getX = (lufs: number): number => left + getScaleFraction(scale, lufs) * barWidth;
    const targetX = getX(scale.targetLufs);
    const bandLeft = getX(scale.targetLufs - scale.toleranceBelowLu);
    const bandWidth = getX(scale.targetLufs + scale.toleranceAboveLu) - bandLeft;
    const ticks = listLoudnessTicks(scale, barWidth / (fontSize * 3), context.detail)
        .map(({ fraction, label }) => ({ x: left + fraction * barWidth, label }));

    return (
        <>
            {bars.map(({ name, y }) => (
                <Track key={name} style={{ left, top: y, width: barWidth, height: barHeight }}>
                    <Layer width={barWidth} height={barHeight}>
                        <Defs>
                            <LinearGradient id={gradientId + name}>
                                {renderZoneStops({ scale, theme, colourIdx: context.settings.colourIdx, floorOpacity: 0.35, opacity: 1 })}
                            </LinearGradient>
                        </Defs>
                        <Rect width={barWidth} height={barHeight} rx={4} fill={`url(#${gradientId}${name})`} />
                    </Layer>
                    <Cover marks={marks} name={`${name}-bar`} width={barWidth} />
                </Track>
            ))}
            <Layer width={width} height={height}>
                {bars.map(({ name, y }) => (
                    <ScaleLabel key={name} x={fontSize * 0.55} y={y + barHeight / 2} fontSize={fontSize}>{t(`loudness-${name}-short`)}</ScaleLabel>
                ))}
                {ticks.map(({ x }) => <Line key={x} x1={x} x2={x} y1={top} y2={bottom} stroke={colours.surface} />)}
                {ticks.filter(({ x, label }) => label && x < width - fontSize).map(({ x, label }) => (
                    <ScaleLabel key={x} x={x} y={labelY} fontSize={fontSize}>{label}</ScaleLabel>
                ))}
                <Rect x={bandLeft} y={top} width={bandWidth} height={bottom - top} fill={colours.text} fillOpacity={0.12} />
                <Rect testID="target-guide" x={targetX - 1} y={top - BAR_GAP} width={2} height={labelY - top} fill={colours.text} />
                <TargetTag x={targetX} y={labelY} fontSize={fontSize} scale={scale} />
            </Layer>
        </>
    );
}

export default memo(Bars);
