import { FORMATS, FORMAT_SPEAKERS, findFormat } from './formats';

test.each(FORMATS)('%s is recognised in reverse channel order', (format) => {
    expect(findFormat([...FORMAT_SPEAKERS[format]].reverse())).toBe(format);
});

test.each([
    ['C', 'mono'],
    ['L,R,C,LFE,Lss,Rss', '5.1'],
    ['L,R,C,LFE,Ls,Rs,Lrs,Rrs', '7.1'],
    ['L,R,C,LFE,Ls,Rs,Ltf,Rtf', '5.1.2'],
])('%s is %s', (labels, expected) => {
    expect(findFormat(labels.split(','))).toBe(expected);
});

test.each(['L', 'L,L', 'L,R,LFE', 'L,R,C,LFE,Ls,Rs,Lss,Rss'])('%s is no format', (labels) => {
    expect(findFormat(labels.split(','))).toBeUndefined();
});
