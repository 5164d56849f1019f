import { soundFieldAnalysis } from '@/metering/spatial/soundField';
import type { Unsubscribe } from '@/utility/Emitter';
import type { ModuleContext, SetMark } from '../../types';
import type { Glyph } from './glyphs';
import { createLampPainter } from './lampPainter';
import { createParticlePainter, type ParticleView } from './particlePainter';

/** Paints the particles and lights the speakers of one view of the room. */
export function startScopePainter(context: ModuleContext, setMark: SetMark, view: ParticleView, glyphs: readonly Glyph[]): Unsubscribe {
    const paintParticles = createParticlePainter(view, context.settings, setMark);
    const paintLamps = createLampPainter(glyphs, context.settings, setMark);
    return context.subscribe(context.source.id, soundFieldAnalysis, (reading) => {
        paintParticles(reading);
        paintLamps(reading);
    });
}
