import { DEFAULT_STANDARD_ID, getStandard, STANDARDS } from './standards';

it('bundles sixteen standards under the ids that stored layouts use', () => {
    const rows = STANDARDS.map(({ id, targetLufs, toleranceLu, tpCeilingDbtp, gating, kind }) => {
        return [id, targetLufs, toleranceLu, tpCeilingDbtp, gating, kind];
    });
    expect(rows).toEqual([
        ['ebu-r128', -23, 0.2, -1, 'level', 'window'],
        ['ebu-r128-s1', -23, 0.2, -1, 'level', 'window'],
        ['atsc-a85', -24, 2, -2, 'dialogue', 'window'],
        ['arib-tr-b32', -24, 1, -1, 'level', 'window'],
        ['op-59', -24, 1, -2, 'level', 'window'],
        ['uk-dpp', -23, 0.5, -1, 'level', 'window'],
        ['netflix', -27, 2, -2, 'dialogue', 'window'],
        ['disney-plus', -27, 0.4, -2, 'dialogue', 'window'],
        ['prime-video', -24, 2, -2, 'level', 'window'],
        ['atmos-music', -18, 0, -1, 'level', 'maximum'],
        ['apple-music', -16, 0, -1, 'level', 'playback'],
        ['apple-podcasts', -16, 1, -1, 'level', 'window'],
        ['spotify', -14, 0, -1, 'level', 'playback'],
        ['youtube', -14, 0, -1, 'level', 'playback'],
        ['aes-td1008', -16, 0.2, -1, 'level', 'maximum'],
        ['sony-aswg', -24, 2, -1, 'level', 'window'],
    ]);
});

it('defaults to EBU R128', () => {
    expect(getStandard(DEFAULT_STANDARD_ID).name).toBe('EBU R128');
});

it('answers an unknown id with the default', () => {
    expect(getStandard('from-a-later-release').id).toBe(DEFAULT_STANDARD_ID);
});
