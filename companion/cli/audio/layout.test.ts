import { joinChannelArguments, parseChannelList } from './channelList';
import { resolveLayout } from './layout';

test.each([
    [0x0, 'mono', 'M'],
    [0x1, 'mono', 'M'],
    [0x0, 'stereo', 'L,R'],
    [0x7, 'LCR', 'L,R,C'],
    [0x33, 'quad', 'L,R,Ls,Rs'],
    [0x3f, '5.1', 'L,R,C,LFE,Ls,Rs'],
    [0x60f, '5.1', 'L,R,C,LFE,Ls,Rs'],
    [0x63f, '7.1', 'L,R,C,LFE,Lrs,Rrs,Lss,Rss'],
    [0x503f, '5.1.2', 'L,R,C,LFE,Ls,Rs,Ltf,Rtf'],
    [0x2d03f, '5.1.4', 'L,R,C,LFE,Ls,Rs,Ltf,Rtf,Ltr,Rtr'],
    [0x2d63f, '7.1.4', 'L,R,C,LFE,Lrs,Rrs,Lss,Rss,Ltf,Rtf,Ltr,Rtr'],
])('channel mask %i is %s', (channelMask, format, labels) => {
    const speakers = labels.split(',');
    expect(resolveLayout(speakers.length, channelMask)).toEqual({ format, speakers });
});

test.each([
    [0x0, '5.1', 'L,R,C,LFE,Ls,Rs'],
    [0x63f, '7.1.2', 'L,R,C,LFE,Lrs,Rrs,Lss,Rss,Ltm,Rtm'],
    [0x2d6ff, '9.1.4', 'L,R,C,LFE,Lrs,Rrs,Lw,Rw,Lss,Rss,Ltf,Rtf,Ltr,Rtr'],
    [0x2d6ff, '9.1.6', 'L,R,C,LFE,Lrs,Rrs,Lw,Rw,Lss,Rss,Ltf,Rtf,Ltr,Rtr,Ltm,Rtm'],
])('channel mask %i is taken as %s, with a notice', (channelMask, format, labels) => {
    const speakers = labels.split(',');
    expect(resolveLayout(speakers.length, channelMask)).toEqual({ format, speakers, notice: expect.stringContaining(labels) });
});

test.each([
    [8, 0x0, /ambiguous.*for 7\.1 or .* for 5\.1\.2/],
    [10, 0x0, /ambiguous.*for 5\.1\.4 or .* for 7\.1\.2/],
    [12, 0x0, /ambiguous.*--channels/],
    [8, 0x3f, /0x3f, names no format of 8 channels/],
    [4, 0x107, /0x107, names no format/],
    [5, 0x37, /No format has 5 channels/],
])('%i channels with mask %i are refused', (channelCount, channelMask, expectedMessage) => {
    expect(() => resolveLayout(channelCount, channelMask)).toThrow(expectedMessage);
});

test('a lone LFE channel is taken as mono, with a notice', () => {
    expect(resolveLayout(1, 0x8)).toEqual({ format: 'mono', speakers: ['M'], notice: expect.stringContaining('measured as mono') });
});

test('a channel list overrides the mask', () => {
    const speakers = ['L', 'C', 'R', 'Ls', 'Rs', 'LFE'];
    expect(resolveLayout(6, 0x3f, speakers)).toEqual({ format: '5.1', speakers });
});

test('a channel list of the wrong length is refused', () => {
    expect(() => resolveLayout(6, 0x3f, ['L', 'R'])).toThrow('It has 6 channels, but --channels lists 2.');
});

test.each(['L,C,R', ' l, c , R, ', 'L C R', 'Ｌ，Ｃ，Ｒ'])('the channel list %j is L, C and R', (text) => {
    expect(parseChannelList(text)).toEqual(['L', 'C', 'R']);
});

test.each([
    ['L,Right', /"Right" is not a speaker/],
    ['L,l', /lists L twice/],
    ['L,R,LFE', /is not a format.*L,R,C for LCR/],
])('the channel list %j is refused', (text, expectedMessage) => {
    expect(() => parseChannelList(text)).toThrow(expectedMessage);
});

test('a channel list that the shell split is rejoined', () => {
    expect(joinChannelArguments(['--channels', 'L,', 'r,', 'C', 'mix.wav', '--json'])).toEqual(['--channels', 'L, r, C', 'mix.wav', '--json']);
});
