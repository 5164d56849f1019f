import { getOverThreshold } from '@/metering/delivery/checks';
import type { MeasurementState } from '@/metering/delivery/MeasurementControl';
import { clamp } from '@/utility/clamp';
import { formatTruePeak } from '@/utility/formatLoudness';
import { HistoryWatcher } from '../shared/loudness/HistoryWatcher';
import { createLoudnessScale, formatLoudness, getScaleFraction } from '../shared/loudness/scale';
import { subscribeToLoudness } from '../shared/loudness/subscribeToLoudness';
import type { StartPainter } from '../types';
import { createGeometry, listRimSegments } from './geometry';
import { RadarHistory } from './RadarHistory';

/** The view state is not read: a new one restarts the painter, which shows a reset while no audio arrives. */
export const startPainter: StartPainter<MeasurementState> = (context, setMark) => {
    const geometry = createGeometry(context);
    const scale = createLoudnessScale(context);
    const history = new RadarHistory(context, geometry, scale);
    const watcher = new HistoryWatcher(context);
    const overThresholdDbtp = getOverThreshold(context.standard.tpCeilingDbtp);

    const segments = listRimSegments(geometry);
    const countSegments = (lufs: number): number => Math.round(getScaleFraction(scale, lufs) * segments.length);
    const rimZones = [
        { name: 'rim-normal', start: 0, end: countSegments(scale.warningLufs) },
        { name: 'rim-warning', start: countSegments(scale.warningLufs), end: countSegments(scale.dangerLufs) },
        { name: 'rim-danger', start: countSegments(scale.dangerLufs), end: segments.length },
    ];

    return subscribeToLoudness(context, ({ momentary, shortTerm, figures, playheadRecord }) => {
        if (history.update(playheadRecord, watcher.takeChanges(playheadRecord))) {
            setMark('history', history.getPath());
        }
        setMark('sweep', history.getTurns(playheadRecord));

        const litCount = countSegments(momentary);
        for (const { name, start, end } of rimZones) {
            setMark(name, segments.slice(start, clamp(litCount, start, end)).join(''));
        }
        setMark('m', formatLoudness(scale, momentary));
        setMark('s', formatLoudness(scale, shortTerm));
        setMark('i', formatLoudness(scale, figures.integrated));
        setMark('truePeak', formatTruePeak(figures));
        setMark('truePeak-over', Number(figures.isClipped || figures.truePeak > overThresholdDbtp));
    });
};
