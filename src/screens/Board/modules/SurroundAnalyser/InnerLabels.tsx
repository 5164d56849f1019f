import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { t } from '@/localisation';
import type { PartAlpha } from '@/store/board/types';
import { formatSignedNumber } from '@/utility/formatNumber';
import { selectLabelledTicks } from '../shared/detail';
import { estimateLabelWidth, type Label } from '../shared/room/glyphs';
import ScaleLabel from '../shared/ScaleLabel';
import type { ModuleViewProps } from '../types';
import { type AnalyserLayout, getLevelRings } from './geometry';

interface BackedLabelsProps {
    labels: readonly Label[];
    alpha: PartAlpha;
    fontSize: number;
}

/** Labels nearer to the centre would hide much of a small polygon. */
const MIN_LABELLED_RING_RADIUS = 38;

function BackedLabels({ labels, alpha, fontSize }: BackedLabelsProps): ReactElement | null {
    const { colours } = useTheme();
    if (alpha === 'hidden') {
        return null;
    }
    const height = fontSize + 2;
    return (
        <G opacity={alpha}>
            {labels.map(({ x, y, text }) => {
                const width = estimateLabelWidth(text, fontSize) + 8;
                const backing = { x: x - width / 2, y: y - height / 2, width, height };
                return (
                    <G key={text}>
                        <Rect {...backing} rx={4} fill={colours.plot} fillOpacity={0.85} />
                        <ScaleLabel x={x} y={y} fontSize={fontSize}>{text}</ScaleLabel>
                    </G>
                );
            })}
        </G>
    );
}

/** The labels of the level rings and of the height speakers. The polygons pass under them, so they go in a Layer on top. */
export default function InnerLabels({ context, layout }: ModuleViewProps & { layout: AnalyserLayout }): ReactElement {
    const { centre, fontSize } = layout;
    const { lines, glyphs } = context.settings.partAlpha;
    const rings = getLevelRings(context, layout).filter(({ radius }) => radius >= MIN_LABELLED_RING_RADIUS);
    const levelLabels = selectLabelledTicks(rings, context.detail).map(({ levelDb, radius }, index) => {
        const level = formatSignedNumber(levelDb);
        return { x: centre.x, y: centre.y + radius, text: index === 0 ? t('surround-level', { level }) : level };
    });

    return (
        <>
            <BackedLabels labels={levelLabels} alpha={lines} fontSize={fontSize} />
            <BackedLabels labels={layout.heightLabels} alpha={glyphs} fontSize={fontSize} />
        </>
    );
}
