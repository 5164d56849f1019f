import { parseSendArguments } from './options';

test.each([
    ['Dialogue=dx.wav', 'Dialogue', 'dx.wav'],
    [' Crowd FX = takes/a=1.wav', 'Crowd FX', 'takes/a=1.wav'],
    ['stems/Music.wav', 'Music', 'stems/Music.wav'],
])('--stem %j is labelled %s', (text, label, path) => {
    expect(parseSendArguments(['mix.wav', '--stem', text]).tracks[1]).toEqual({ label, path });
});

test.each([
    ['23.98', { numerator: 24000, denominator: 1001, dropFrame: false }],
    ['29,97 DF', { numerator: 30000, denominator: 1001, dropFrame: true }],
    ['29.97ndf', { numerator: 30000, denominator: 1001, dropFrame: false }],
    ['50', { numerator: 50, denominator: 1, dropFrame: false }],
])('--fps %j is understood', (text, expected) => {
    expect(parseSendArguments(['mix.wav', '--fps', text]).frameRate).toEqual(expected);
});

test.each([
    ['dx.wav', /one master file, not 2/],
    ['--stem FX=a.wav --stem fx=b.wav', /Two sources are labelled "fx"/],
    ['--stem =a.wav', /needs a name/],
    ['--stem FX=-', /Only the master/],
    ['--channels FX=L,R', /no stem has that label/],
    ['--channels L,R --channels M', /given twice/],
    ['--rate 48000', /all three/],
    ['--rate 48k --encoding s24le --channels M', /--rate must be a whole number/],
    ['--rate 48000 --encoding mp3 --channels M', /--encoding must be one of/],
    ['--port 70000', /--port must be a whole number from 0 to 65535/],
    ['--fps 25df', /--fps must be one of/],
])('mix.wav %s is refused', (args, expectedMessage) => {
    expect(() => parseSendArguments(['mix.wav', ...args.split(' ')])).toThrow(expectedMessage);
});

test('an option that npm kept for itself is refused, not ignored', () => {
    const replacedEnvironment = jest.replaceProperty(process, 'env', { npm_config_channels: 'L,C,R', npm_lifecycle_event: 'send' });
    expect(() => parseSendArguments(['mix.wav'])).toThrow(/npm took --channels.*npm run send --/);
    replacedEnvironment.restore();
});
