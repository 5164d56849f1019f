import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodeTrack, PROGRAMME_SAMPLES, type ProgrammeTrack } from './programme';

/** Ardour's clock runs at 282,240,000 ticks a second. */
const TICKS_PER_SAMPLE = 5880;

/** Ardour's Lua cannot import audio, so this writes the stems as files and adds them to the closed session's XML. */
export function addStemRegions(sessionDirectory: string, stems: ProgrammeTrack[]) {
    const sessionPath = join(sessionDirectory, 'mix.ardour');
    let xml = readFileSync(sessionPath, 'utf8');
    let nextId = Number(/id-counter="(\d+)"/.exec(xml)![1]);
    let sources = '';

    for (const stem of stems) {
        const path = join(sessionDirectory, `${stem.name}.wav`);
        writeFileSync(path, encodeTrack(stem));
        const sourceAttributes = stem.channels.map((_, channel) => {
            const id = nextId++;
            sources += `<Source name="${path}" origin="${path}" type="audio" flags="" id="${id}" channel="${channel}"/>`;
            return `source-${channel}="${id}" master-source-${channel}="${id}"`;
        });
        const region = `<Region name="${stem.name}" type="audio" id="${nextId++}" start="a0" `
            + `length="a${PROGRAMME_SAMPLES * TICKS_PER_SAMPLE}@a0" channels="${stem.channels.length}" ${sourceAttributes.join(' ')}/>`;
        xml = xml.replace(new RegExp(`(<Playlist [^>]*name="${stem.name}"[^>]*)/>`), `$1>${region}</Playlist>`);
    }
    xml = xml.replace('<Sources/>', `<Sources>${sources}</Sources>`).replace(/id-counter="\d+"/, `id-counter="${nextId}"`);
    writeFileSync(sessionPath, xml);
}
