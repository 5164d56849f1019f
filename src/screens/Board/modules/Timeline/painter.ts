import { getOverThreshold } from '@/metering/delivery/checks';
import type { MeasurementState } from '@/metering/delivery/MeasurementControl';
import { HistoryWatcher } from '../shared/loudness/HistoryWatcher';
import { createLoudnessScale } from '../shared/loudness/scale';
import { subscribeToLoudness } from '../shared/loudness/subscribeToLoudness';
import type { SetMark, StartPainter } from '../types';
import { createGeometry, createProjection, getRecordX } from './geometry';
import { formatHistogram } from './histogram';
import { HistoryTile, TILE_PARTS, type TileOptions } from './HistoryTile';
import { DEFAULT_SPAN, followPlayhead, getProgrammePosition, isPlayheadOnPage, type Viewport } from './viewport';

interface TimelineViewState {
    viewport: Viewport;
    /** Not read: a new state restarts the painter, which shows a reset or a new in point while no audio arrives. */
    measurement?: MeasurementState;
    /** Called when the painter has turned the page, so that the ruler follows. */
    onViewportChange?(viewport: Viewport): void;
}

const READINGS_PER_HISTOGRAM = 5;

/** A tile keeps its slot while it stays on screen, so a pan moves it without redrawing it. */
function getSlot(tileIndex: number, tileCount: number): number {
    return tileIndex - Math.floor(tileIndex / tileCount) * tileCount;
}

function drawTile(tile: HistoryTile, tileCount: number, setMark: SetMark): void {
    const paths = tile.getPaths();
    const slot = getSlot(tile.index, tileCount);
    TILE_PARTS.forEach((part) => setMark(`${part}-${slot}`, paths[part]));
}

function drawPage(options: TileOptions, setMark: SetMark): HistoryTile[] {
    const { tileCount, tileWidth, scrollOffset } = options.projection;
    const firstIndex = Math.floor(scrollOffset / tileWidth);
    const tiles = Array.from({ length: tileCount }, (_value, offset) => new HistoryTile(firstIndex + offset, options));
    for (const tile of tiles) {
        setMark(`offset-${getSlot(tile.index, tileCount)}`, tile.index * tileWidth - scrollOffset);
        drawTile(tile, tileCount, setMark);
    }
    return tiles;
}

export const startPainter: StartPainter<TimelineViewState> = (context, setMark, viewState) => {
    const { loudness, source } = context;
    const geometry = createGeometry(context);
    const scale = createLoudnessScale(context);
    const overThresholdDbtp = getOverThreshold(context.standard.tpCeilingDbtp);
    const readColumn: TileOptions['readColumn'] = (start, end) => loudness.getHistoryColumn(source.id, start, end);
    const watcher = new HistoryWatcher(context);

    let viewport = viewState?.viewport ?? followPlayhead(DEFAULT_SPAN, getProgrammePosition(loudness, source.id));
    let projection = createProjection(viewport, geometry.plotWidth);
    let tiles: HistoryTile[] = [];
    let readingCount = 0;

    return subscribeToLoudness(context, ({ playheadRecord }) => {
        const isPageTurn = viewport.isFollowing && !isPlayheadOnPage(viewport, playheadRecord);
        if (isPageTurn) {
            viewport = followPlayhead(viewport.span, { playhead: playheadRecord, extent: loudness.getExtent(source.id) });
            projection = createProjection(viewport, geometry.plotWidth);
            viewState?.onViewportChange?.(viewport);
        }

        const changes = watcher.takeChanges(playheadRecord);
        if (isPageTurn || changes === 'all') {
            tiles = drawPage({ geometry, projection, scale, overThresholdDbtp, readColumn }, setMark);
        } else {
            for (const tile of tiles) {
                if (tile.refresh(changes.start, changes.end)) {
                    drawTile(tile, projection.tileCount, setMark);
                }
            }
        }
        if (changes === 'all' || ++readingCount % READINGS_PER_HISTOGRAM === 0) {
            setMark('histogram', formatHistogram(loudness.getHistogram(source.id), geometry, scale));
        }
        setMark('playhead', getRecordX(projection, playheadRecord));
    });
};
