import type { PropsWithChildren, ReactElement } from 'react';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';

interface LayerProps {
    x?: number;
    y?: number;
    width: number;
    height: number;
}

const Container = styled.View`
    position: absolute;
    pointer-events: none;
`;

/**
 * An Svg over a rectangle of the module, drawn in the module's coordinates. A tablet redraws a whole Svg when any child
 * changes, so grids and labels go in one layer and moving marks in another that fits them tightly.
 */
export default function Layer({ x = 0, y = 0, width, height, children }: PropsWithChildren<LayerProps>): ReactElement | null {
    if (width < 1 || height < 1) {
        return null;
    }
    // A native Svg truncates a fractional size, and would then scale its view box down to fit.
    const size = { width: Math.ceil(width), height: Math.ceil(height) };
    return (
        <Container aria-hidden style={{ left: x, top: y, ...size }}>
            <Svg {...size} viewBox={`${x} ${y} ${size.width} ${size.height}`}>{children}</Svg>
        </Container>
    );
}
