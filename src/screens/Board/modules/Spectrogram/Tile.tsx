import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { CONTOUR_CELL_SIZE } from '@/dsp/kernels/spectral/constants';
import LivePath from '../shared/LivePath';
import type { Marks } from '../shared/useMarks';
import { PATH_HEIGHT, type SpectrogramGeometry, TILE_COLUMNS, TILE_OVERLAP_COLUMNS } from './geometry';
import type { TileMarkNames } from './painter';

interface TileProps {
    marks: Marks;
    names: TileMarkNames;
    geometry: SpectrogramGeometry;
    /** The column at the left edge of the parent. */
    originColumn: DerivedValue<number>;
}

/** Where a point is not a whole number of pixels, tiles that only touched could be a pixel apart. */
const OVERLAP_POINTS = 2;

const styles = StyleSheet.create({
    tile: { position: 'absolute' },
});

/** An Svg of its own, so that a tablet keeps its bitmap while it scrolls. */
export default function Tile({ marks, names, geometry: { plot, columnWidth }, originColumn }: TileProps): ReactElement {
    const { heatMap } = useTheme();
    const firstColumn = marks.get(names.firstColumn);
    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: (Number(firstColumn.get()) - originColumn.get()) * columnWidth }],
    }));

    const width = TILE_COLUMNS * columnWidth + OVERLAP_POINTS;
    const viewBox = [TILE_OVERLAP_COLUMNS * CONTOUR_CELL_SIZE, -PATH_HEIGHT, width / columnWidth * CONTOUR_CELL_SIZE, PATH_HEIGHT];

    return (
        <Animated.View style={[styles.tile, positionStyle]}>
            <Svg width={width} height={plot.height} viewBox={viewBox.join(' ')} preserveAspectRatio="none">
                {names.steps.map((name, index) => <LivePath key={name} marks={marks} name={name} fill={heatMap[index + 1]} />)}
            </Svg>
        </Animated.View>
    );
}
