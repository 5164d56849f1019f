import { type FieldSnapshot, SNAPSHOT_COUNT, soundFieldAnalysis } from '@/metering/spatial/soundField';
import { createFigureThrottle, NO_READING } from '../shared/figures';
import { formatPoint } from '../shared/pathData';
import { createLampPainter } from '../shared/room/lampPainter';
import { getBrightness, isOnScale } from '../shared/room/levelScale';
import { memoiseBySnapshot } from '../shared/room/memoiseBySnapshot';
import { formatDisc } from '../shared/room/shapes';
import type { SetMark, StartPainter } from '../types';
import { DEFAULT_ORIENTATION, type Orientation } from './camera';
import { formatAzimuth, formatElevation } from './directionText';
import { layOutRoom, type Room } from './geometry';

/** The trail is drawn in parts, newest first, so that it can fade. Ages are in snapshots. */
export const TRAIL_PARTS = [
    { mark: 'trail-1', fromAge: 0, toAge: 8 },
    { mark: 'trail-2', fromAge: 8, toAge: 24 },
    { mark: 'trail-3', fromAge: 24, toAge: SNAPSHOT_COUNT - 1 },
];

/** An empty string stands for a moment of silence, which breaks the line. */
function formatTrail(points: readonly string[]): string {
    const commands: string[] = [];
    for (let index = 1; index < points.length; index++) {
        if (points[index - 1] !== '' && points[index] !== '') {
            const isFirstSegment = index === 1 || points[index - 2] === '';
            commands.push(isFirstSegment ? `M${points[index - 1]}L` : 'L', points[index]);
        }
    }
    return commands.join('');
}

/** `snapshot` is null in silence. */
function paintVector({ camera, listener }: Room, snapshot: FieldSnapshot | null, setMark: SetMark): void {
    if (!snapshot) {
        ['vector', 'vector-tip', 'vector-plane'].forEach((name) => setMark(name, ''));
        return;
    }
    const { x, y } = snapshot.energyVector;
    const tip = camera.project(snapshot.energyVector);
    const foot = camera.project({ x, y, z: 0 });
    const shaft = `M${formatPoint(listener.x, listener.y)}L${formatPoint(tip.x, tip.y)}`;
    setMark('vector', shaft);
    setMark('vector-tip', formatDisc(tip, (2.5 + camera.scale / 55) * tip.magnification));
    setMark('vector-plane', `${shaft}L${formatPoint(foot.x, foot.y)}z`);
}

export const startPainter: StartPainter<Orientation> = (context, setMark, orientation = DEFAULT_ORIENTATION) => {
    const { settings, source } = context;
    const room = layOutRoom(context, orientation);
    const paintLamps = createLampPainter(room.glyphs, settings, setMark);
    const isFigureDue = createFigureThrottle();
    const hasSignal = ({ totalPower }: FieldSnapshot): boolean => isOnScale(totalPower, settings);
    const formatTrailPoint = memoiseBySnapshot((snapshot) => {
        const { x, y } = room.camera.project(snapshot.energyVector);
        return hasSignal(snapshot) ? formatPoint(x, y) : '';
    });

    return context.subscribe(source.id, soundFieldAnalysis, (reading) => {
        const { timeMs, channelPowers, snapshots } = reading;
        paintLamps(reading);
        room.speakers.forEach(({ channel, glowMark }) => setMark(glowMark, getBrightness(channelPowers[channel], settings)));

        const current = hasSignal(snapshots[0]) ? snapshots[0] : null;
        paintVector(room, current, setMark);
        const trailPoints = snapshots.map(formatTrailPoint);
        TRAIL_PARTS.forEach(({ mark, fromAge, toAge }) => setMark(mark, formatTrail(trailPoints.slice(fromAge, toAge + 1))));

        if (isFigureDue(timeMs)) {
            setMark('azimuth', current ? formatAzimuth(current.energyVector) : NO_READING);
            setMark('elevation', current ? formatElevation(current.energyVector) : NO_READING);
        }
    });
};
