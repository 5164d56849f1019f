import type { FieldReading } from '@/metering/spatial/soundField';
import type { SetMark } from '../../types';
import type { Glyph } from './glyphs';
import { getBrightness, type LevelScale } from './levelScale';

/** One mark for each step of brightness, dimmest first. */
export const LAMP_MARKS = ['lamps-1', 'lamps-2', 'lamps-3', 'lamps-4'];

/** Returns a function that lights each glyph by its speaker's level on `scale`. */
export function createLampPainter(glyphs: readonly Glyph[], scale: LevelScale, setMark: SetMark): (reading: FieldReading) => void {
    return ({ channelPowers }) => {
        const paths = LAMP_MARKS.map(() => '');
        glyphs.forEach(({ channels, path }) => {
            const power = channels.reduce((sum, channel) => sum + channelPowers[channel], 0);
            const step = Math.ceil(getBrightness(power, scale) * LAMP_MARKS.length);
            if (step > 0) {
                paths[step - 1] += path;
            }
        });
        LAMP_MARKS.forEach((name, index) => setMark(name, paths[index]));
    };
}
