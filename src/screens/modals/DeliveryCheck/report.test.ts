import { INITIAL_MEASUREMENT_STATE, type MeasurementState } from '@/metering/delivery/MeasurementControl';
import { getStandard, STANDARDS } from '@/metering/delivery/standards';
import { LoudnessFixture } from '../../../../test/support/LoudnessFixture';
import { createSession } from '../../../../test/support/sessions';
import { createReport } from './report';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => undefined }));

let fixture: LoudnessFixture;

beforeEach(() => {
    fixture = new LoudnessFixture(createSession([{ format: 'stereo', label: 'Reel 2' }, { format: 'stereo' }]));
});

function listReportLines(standardId: string, changes: Partial<MeasurementState> = {}, dialogueName = 'DX') {
    const { loudness, session } = fixture;
    fixture.configure(changes);
    return createReport({
        input: { loudness, session, source: session.sources[0] },
        standard: getStandard(standardId),
        measurement: { ...INITIAL_MEASUREMENT_STATE, ...changes },
        roleNames: { dialogue: dialogueName, reRender: '' },
        date: new Date(),
    }).split('\n');
}

it('reports a pass with its source, range and limits', () => {
    fixture.playTone(-23, 0, 4);
    expect(listReportLines('ebu-r128', { inRecord: 5, outRecord: 30 })).toEqual(expect.arrayContaining([
        'Source: Reel 2, stereo, 48 kHz',
        'Range: 00:00:00:12 to 00:00:03:00',
        'Verdict: Pass. Within every limit.',
        '[Pass] Integrated loudness: −23.0 LUFS (−23.2 to −22.8 LUFS)',
        '[Pass] True peak: −23.0 dBTP (At most −1.0 dBTP)',
        'Loudness range (unsettled): 0.0 LU',
    ]));
});

it('reports a failure with the gain that corrects it', () => {
    fixture.playTone(-20, 0, 1);
    expect(listReportLines('ebu-r128')).toEqual(expect.arrayContaining([
        'Verdict: Fail. 3.0 LU over target.',
        'Turn the mix down 3.0 dB to reach −23 LUFS. That leaves true peak 22.0 dB of room.',
    ]));
});

it('passes no limit of a programme with a gap', () => {
    fixture.playTone(-23, 0, 1);
    fixture.playTone(-23, 2, 3, { lostSampleCount: 48000 });
    const lines = listReportLines('ebu-r128');
    expect(lines).toContain('Verdict: Incomplete. Play the gap again.');
    expect(lines.join()).not.toContain('Pass');
});

it('names advice that a passing mix misses', () => {
    fixture.playTone(-24, 0, 1);
    expect(listReportLines('sony-aswg')).toContain('Verdict: Pass. Within every limit. Shorter than advised.');
});

it('asks for a dialogue stem also when a peak already fails', () => {
    fixture.playTone(-1, 0, 1);
    expect(listReportLines('netflix')).toContain('Verdict: Fail. Peak 1.0 dB over. Choose a dialogue stem.');
});

it('says what a playback service does with the mix', () => {
    fixture.playTone(-9, 0, 1);
    expect(listReportLines('youtube')).toContain('Verdict: Turned down 5.0 dB. Plays at −14.0 LUFS.');
});

it('labels a dialogue-gated verdict as an estimate, and quotes the stem name verbatim', () => {
    fixture.playTone(-27, 0, 2);
    const report = listReportLines('netflix', { dialogueSourceId: 'stem-1' }, 'DX $& <b>').join('\n');
    expect(report).toContain('Verdict: Pass (estimate).');
    expect(report).toContain('wherever “DX $& <b>” has sound, which is 100% of the time');
});

it('has wording for every standard', () => {
    fixture.playTone(-0.5, 0, 4);
    const reports = STANDARDS.flatMap(({ id }) => listReportLines(id, { dialogueSourceId: 'stem-1' }));
    expect(reports.filter((line) => /missing|undefined|NaN/.test(line))).toEqual([]);
});
