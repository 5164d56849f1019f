import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import ScaleLabel from '../ScaleLabel';
import type { Glyph } from './glyphs';

interface SpeakerGlyphsProps {
    glyphs: readonly Glyph[];
    fontSize?: number;
}

/** The unlit speakers and their labels. They go in a static Layer. */
export default function SpeakerGlyphs({ glyphs, fontSize }: SpeakerGlyphsProps): ReactElement {
    const { colours } = useTheme();
    return (
        <>
            <Path d={glyphs.map(({ path }) => path).join('')} fill={colours.gridStrong} />
            {glyphs.map(({ label }) => label && (
                <ScaleLabel key={label.text} x={label.x} y={label.y} fontSize={fontSize}>{label.text}</ScaleLabel>
            ))}
        </>
    );
}
