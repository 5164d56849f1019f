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
import EnergyPolygons from './EnergyPolygons';
import { formatGrid, layOutAnalyser } from './geometry';
import InnerLabels from './InnerLabels';
import { startPainter } from './painter';

export default function SurroundAnalyserView({ context }: ModuleViewProps): ReactElement {
    const { colours, palette } = useTheme();
    const marks = useMarks(startPainter, context);
    const layout = layOutAnalyser(context);
    const { centre, unitRadius, bounds, fontSize } = layout;
    const { lines, glyphs, phase } = context.settings.partAlpha;
    const colour = palette[context.settings.colourIdx];
    const grid = formatGrid(context, layout);
    const bezelTrack = createBezelSegments(layout).map((segment) => segment.formatInPhase(1)).join('');

    const legendItems = [
        { colour, label: t('room-layer-ear') },
        ...(layout.heightSpeakers.length > 0 ? [{ colour: colours.text, label: t('room-layer-top'), isOutline: true }] : []),
        { colour: colours.text, label: t('surround-centroid') },
    ];

    return (
        <>
            <Layer width={context.width} height={context.height}>
                <Circle cx={centre.x} cy={centre.y} r={unitRadius} fill={colours.plot} />
                {lines !== 'hidden' && (
                    <Path testID="lines" d={grid} fill="none" stroke={colours.gridStrong} strokeOpacity={0.65} opacity={lines} />
                )}
                {phase !== 'hidden' && bezelTrack !== '' && <Path testID="phase" d={bezelTrack} fill={colours.grid} opacity={phase} />}
                {glyphs !== 'hidden' && <G testID="glyphs" opacity={glyphs}><SpeakerGlyphs glyphs={layout.glyphs} fontSize={fontSize} /></G>}
            </Layer>
            <Layer {...bounds}>
                {phase !== 'hidden' && (
                    <>
                        <LivePath marks={marks} name="uncorrelated" fill={colours.textSecondary} fillOpacity={phase} />
                        <LivePath marks={marks} name="in-phase" fill={colours.pass} fillOpacity={phase} />
                        <LivePath marks={marks} name="out-of-phase" fill={colours.danger} fillOpacity={phase} />
                    </>
                )}
                {glyphs !== 'hidden' && <SpeakerLamps marks={marks} colour={colour} opacity={glyphs} />}
                <EnergyPolygons marks={marks} layout={layout} colour={colour} />
            </Layer>
            <Layer {...bounds}>
                <InnerLabels context={context} layout={layout} />
            </Layer>
            {layout.legend && <Legend placement={layout.legend} items={legendItems} />}
        </>
    );
}
