import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import Layer from '../shared/Layer';
import LivePath from '../shared/LivePath';
import Legend from '../shared/room/Legend';
import SpeakerGlyphs from '../shared/room/SpeakerGlyphs';
import SpeakerLamps from '../shared/room/SpeakerLamps';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import { createBezelSegments } from './bezel';
import { layOutAnalyser } from './geometry';
import LayoutLines from './LayoutLines';
import { startPainter } from './painter';

export default function SurroundAnalyserView({ context }: ModuleViewProps): ReactElement {
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const layout = layOutAnalyser(context);
    const { centre, unitRadius, bounds, fontSize } = layout;
    const { lines, glyphs, phase } = context.settings.partAlpha;
    const colour = palette[context.settings.colourIdx];
    const strokeWidth = unitRadius > 160 ? 2 : 1.5;
    const bezelTrack = createBezelSegments(layout).map((segment) => segment.formatInPhase(1)).join('');

    const legendItems = [
        { colour, label: t('surround-legend-bed') },
        ...(layout.heightSpeakers.length > 0 ? [{ colour: colours.text, label: t('surround-legend-height'), isOutline: true }] : []),
        { colour: colours.text, label: t('surround-legend-centroid') },
    ];

    return (
        <>
            <Layer width={context.width} height={context.height}>
                <Circle cx={centre.x} cy={centre.y} r={unitRadius} fill={colours.plot} />
                {lines !== 'hidden' && <G testID="lines" opacity={lines}><LayoutLines context={context} layout={layout} /></G>}
                {phase !== 'hidden' && bezelTrack !== '' && <Path testID="phase" d={bezelTrack} fill={colours.grid} opacity={phase} />}
                {glyphs !== 'hidden' && <G testID="glyphs" opacity={glyphs}><SpeakerGlyphs glyphs={layout.glyphs} fontSize={fontSize} /></G>}
            </Layer>
            <Layer {...bounds}>
                {phase !== 'hidden' && (
                    <>
                        <LivePath marks={marks} name="in-phase" fill={colours.pass} fillOpacity={phase} />
                        <LivePath marks={marks} name="out-of-phase" fill={colours.danger} fillOpacity={phase} />
                    </>
                )}
                <LivePath marks={marks} name="ear-level-polygon" fill={colour} fillOpacity={0.26} stroke={colour} strokeWidth={strokeWidth} strokeLinejoin="round" />
                {glyphs !== 'hidden' && <SpeakerLamps marks={marks} colour={colour} opacity={glyphs} />}
                <LivePath marks={marks} name="height-polygon" fill={colours.text} fillOpacity={0.07} stroke={colours.text} strokeOpacity={0.75} strokeLinejoin="round" />
                <LivePath marks={marks} name="centroid" fill={colours.text} stroke={colours.text} strokeOpacity={0.25} strokeWidth={4 * strokeWidth} />
            </Layer>
            {layout.legend && <Legend placement={layout.legend} items={legendItems} />}
        </>
    );
}
