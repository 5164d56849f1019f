import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import { createFormValues, describeIssue, formSchema } from './formSchema';

jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => undefined }));

const SOURCES = [{ id: 'mix', label: 'Mix' }, { id: 'stem-1', label: 'Music' }];
const MUSIC_STRIP = { sourceId: 'stem-1', sourceLabel: 'Music', label: 'MX', colourIdx: 2, scale: { minDb: -40, maxDb: -6 } };

function parseForm(typedValues, savedSettings = {}) {
    const values = createFormValues('bridge', { ...DEFAULT_MODULE_SETTINGS, ...savedSettings }, SOURCES);
    return formSchema.safeParse({ ...values, ...typedValues }, { error: describeIssue });
}

function createZones(...levels) {
    return levels.map((fromDb) => ({ fromDb, colourIdx: 0 }));
}

test('an untouched form saves the settings that it opened with', () => {
    const savedSettings = { scaleMaxDb: 3.5, strips: [MUSIC_STRIP] };
    expect(parseForm({}, savedSettings).data).toEqual({ type: 'bridge', ...DEFAULT_MODULE_SETTINGS, ...savedSettings });
});

test.each(['-18.5', '−18,5', ' - 18,5 dB ', '–18.5dBFS', '-18.4999'])('the level %j is saved as -18.5', (text) => {
    expect(parseForm({ rtaRefDb: text }).data.rtaRefDb).toBe(-18.5);
});

test('an RMS window may have its unit', () => {
    expect(parseForm({ rmsWindowMs: '50 ms' }).data.rmsWindowMs).toBe(50);
});

test.each([
    [{ rtaRefDb: '' }, 'rtaRefDb', 'Enter a number from −120 to +20 dB.'],
    [{ rtaRefDb: '-20 ms' }, 'rtaRefDb', 'Enter a number from −120 to +20 dB.'],
    [{ rmsWindowMs: '9' }, 'rmsWindowMs', 'Enter a whole number from 10 to 300 ms.'],
    [{ rmsWindowMs: '301' }, 'rmsWindowMs', 'Enter a whole number from 10 to 300 ms.'],
    [{ label: 'x'.repeat(25) }, 'label', 'Use at most 24 characters.'],
    [{ scaleMinDb: '-20', scaleMaxDb: '-20' }, 'scaleMinDb', 'The minimum must be less than the maximum.'],
    [{ strips: [{ ...MUSIC_STRIP, scale: { minDb: '0', maxDb: '-6' } }] }, 'strips.0.scale.minDb', 'The minimum must be less than the maximum.'],
    [{ zones: createZones('-60', '-40', '-40', '-10', '-5') }, 'zones.2.fromDb', 'Zones must be ascending. Start this one above −40 dBFS.'],
    [{ zones: createZones('-60', 'loud', '-30', '-10', '-5') }, 'zones.1.fromDb', 'Enter a number from −120 to +20 dB.'],
])('%j is an error at %s', (typedValues, path, message) => {
    const { issues } = parseForm(typedValues).error;
    expect(issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([[path, message]]);
});

test('the strip of an absent source is kept', () => {
    const strips = [{ ...MUSIC_STRIP, sourceId: 'stem-9', sourceLabel: 'Foley' }];
    expect(parseForm({}, { strips }).data.strips).toEqual(strips);
});

test('a strip follows its source to a new id by the label', () => {
    expect(parseForm({}, { strips: [{ ...MUSIC_STRIP, sourceId: 'old-id' }] }).data.strips).toEqual([MUSIC_STRIP]);
});
