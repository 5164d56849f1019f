import type { ComponentType, ReactElement } from 'react';
import type { SvgProps } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import type { ColourRole } from './theme';

export type IconSource = ComponentType<SvgProps>;

interface IconProps {
    source: IconSource;
    size?: number;
    colour?: ColourRole;
}

const Container = styled.View`
    pointer-events: none;
`;

export default function Icon({ source: Source, size = 20, colour = 'textSecondary' }: IconProps): ReactElement {
    const { colours } = useTheme();
    return (
        <Container aria-hidden>
            <Source width={size} height={size} color={colours[colour]} />
        </Container>
    );
}
