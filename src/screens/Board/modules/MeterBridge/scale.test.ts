import { DEFAULT_MODULE_SETTINGS } from '@/store/board/defaults';
import { getLevelScale, getLevelZones } from './scale';

function getTickLevel(settings, label) {
    const { ticks } = getLevelScale({ ...DEFAULT_MODULE_SETTINGS, ...settings }, { minDb: -60, maxDb: 0 }, 3);
    return ticks.find((tick) => tick.label === label).levelDb;
}

test.each([['k12', -12], ['k14', -14], ['k20', -20]])('0 on the %s scale is %d dBFS', (kSystem, expected) => {
    expect(getTickLevel({ kSystem }, '0')).toBe(expected);
});

test.each([['1', -30], ['4', -18], ['7', -6]])('BBC mark %s is %d dBFS', (label, expected) => {
    expect(getTickLevel({ ballistics: 'bbc' }, label)).toBe(expected);
});

test('DIN 0 is -9 dBFS', () => {
    expect(getTickLevel({ ballistics: 'din' }, '0')).toBe(-9);
});

test('with K-20 the top two zones start at 0 and +4', () => {
    expect(getLevelZones({ ...DEFAULT_MODULE_SETTINGS, kSystem: 'k20' }).slice(3).map(({ fromDb }) => fromDb)).toEqual([-20, -16]);
});
