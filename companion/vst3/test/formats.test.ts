import { FORMAT_SPEAKERS } from '@/stream/formats';
import { waitUntil } from '../../../test/support/waitUntil';
import { createArrangement, createUnlabelledArrangement, STEREO, SURROUND_5_1, SURROUND_7_1_4 } from './support/arrangements';
import { connectToMaster, countWrongSamples } from './support/clients';
import { TestHost } from './support/TestHost';

describe('with Format on Auto', () => {
    it.each([
        ['M', 'mono', 'M'],
        ['C', 'mono', 'M'],
        ['L R', 'stereo', 'L R'],
        ['L R C', 'LCR', 'L R C'],
        ['L R Ls Rs', 'quad', 'L R Ls Rs'],
        ['L R C Lfe Ls Rs', '5.1', 'L R C LFE Ls Rs'],
        ['L R C Lfe Ls Rs Tfl Tfr', '5.1.2', 'L R C LFE Ls Rs Ltf Rtf'],
        ['L R C Lfe Ls Rs Tsl Tsr', '5.1.2', 'L R C LFE Ls Rs Ltm Rtm'],
        ['L R C Lfe Ls Rs Tfl Tfr Trl Trr', '5.1.4', 'L R C LFE Ls Rs Ltf Rtf Ltr Rtr'],
        ['L R C Lfe Ls Rs Sl Sr', '7.1', 'L R C LFE Lrs Rrs Lss Rss'],
        ['L R C Lfe Ls Rs Sl Sr Tfl Tfr', '7.1.2', 'L R C LFE Lrs Rrs Lss Rss Ltf Rtf'],
        ['L R C Lfe Ls Rs Sl Sr Tsl Tsr', '7.1.2', 'L R C LFE Lrs Rrs Lss Rss Ltm Rtm'],
        ['L R C Lfe Ls Rs Sl Sr Tfl Tfr Trl Trr', '7.1.4', 'L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr'],
        ['L R C Lfe Ls Rs Sl Sr Tfl Tfr Trl Trr Lw Rw', '9.1.4', 'L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr Lw Rw'],
        ['L R C Lfe Ls Rs Lc Rc Sl Sr Tfl Tfr Trl Trr', '9.1.4', 'L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr'],
        ['L R C Lfe Ls Rs Sl Sr Tfl Tfr Trl Trr Tsl Tsr Lw Rw', '9.1.6', 'L R C LFE Lrs Rrs Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm Lw Rw'],
        ['L R C Lfe Ls Rs Lc Rc Sl Sr Tfl Tfr Trl Trr Tsl Tsr', '9.1.6', 'L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm'],
    ])('the arrangement %s is %s', async (hostSpeakers, format, speakers) => {
        const { session } = await connectToMaster({ arrangement: createArrangement(hostSpeakers) });
        expect(session.sources).toMatchObject([{ format, speakers: speakers.split(' ') }]);
    });

    it.each([
        ['Ardour', createUnlabelledArrangement(12), 12],
        ['Ardour', SURROUND_5_1, 6],
        ['REAPER', SURROUND_7_1_4, 12],
        ['Nuendo', createArrangement('L R C Lfe Ls Rs Lc Rc'), 8],
    ])('%s with the arrangement %s is asked for a format', async (hostName, arrangement, channelCount) => {
        const host = new TestHost({ hostName });
        await host.addMaster({ arrangement });
        expect(await host.waitForStatus('Master', /Not sent|port/)).toBe(`Not sent: choose a Format for ${channelCount} channels`);
    });

    it('stereo needs no format in any host', async () => {
        const { session } = await connectToMaster({ arrangement: STEREO }, new TestHost({ hostName: 'Ardour' }));
        expect(session.sources[0].format).toBe('stereo');
    });

    it('a change of arrangement while playing mislabels no sample', async () => {
        const { host, client } = await connectToMaster({ arrangement: STEREO });
        await host.setTransport({ isPlaying: true, speed: 1 });
        await client.waitForSamples(2400);
        await host.runCommand('setArrangement', { key: 'Master', arrangement: SURROUND_5_1 });
        await waitUntil(() => client.recordedFrames.at(-1).channels.length === 6);
        expect(countWrongSamples(client.recordedFrames)).toBe(0);
    });
});

describe('with a Format chosen', () => {
    async function getSentSource(formatName) {
        const options = { arrangement: createUnlabelledArrangement(16), parameters: { Format: formatName } };
        const { session } = await connectToMaster(options, new TestHost({ hostName: 'Ardour' }));
        return session.sources[0];
    }

    function sortSpeakers(format, order) {
        return order.split(' ').filter((speaker) => FORMAT_SPEAKERS[format].includes(speaker));
    }

    const FORMATS_WITH_SIDES = ['7.1', '7.1.2', '7.1.4', '9.1.4', '9.1.6'];

    it.each(['mono', 'stereo', 'LCR', 'quad', '5.1', '5.1.2', '5.1.4'])('"%s" is in SMPTE order', async (format) => {
        expect(await getSentSource(format)).toMatchObject({ format, speakers: FORMAT_SPEAKERS[format] });
    });

    it.each(FORMATS_WITH_SIDES)('"%s sides first" is in SMPTE order', async (format) => {
        expect(await getSentSource(`${format} sides first`)).toMatchObject({ format, speakers: FORMAT_SPEAKERS[format] });
    });

    it.each(FORMATS_WITH_SIDES)('"%s rears first" is in WAV order', async (format) => {
        const speakers = sortSpeakers(format, 'L R C LFE Lrs Rrs Lw Rw Lss Rss Ltf Rtf Ltr Rtr Ltm Rtm');
        expect(await getSentSource(`${format} rears first`)).toMatchObject({ format, speakers });
    });

    it.each(['LCR', '5.1', '5.1.2', '5.1.4', ...FORMATS_WITH_SIDES])('"%s film" is in Pro Tools order', async (format) => {
        const speakers = sortSpeakers(format, 'L C R Lw Rw Ls Rs Lss Rss Lrs Rrs LFE Ltf Rtf Ltm Rtm Ltr Rtr');
        expect(await getSentSource(`${format} film`)).toMatchObject({ format, speakers });
    });

    it('Status says when a format leaves out channels of the bus', async () => {
        const { host } = await connectToMaster({ arrangement: SURROUND_7_1_4, parameters: { Format: '5.1' } });
        expect(await host.waitForStatus('Master', /port/)).toContain('5.1 master (first 6 of 12 channels)');
    });

    it('a format wider than the bus is refused', async () => {
        const host = new TestHost();
        await host.addMaster({ arrangement: STEREO, parameters: { Format: '5.1' } });
        expect(await host.waitForStatus('Master', /Not sent|port/)).toBe('Not sent: 5.1 does not fit 2 channels');
    });
});

describe('the sample rate', () => {
    it.each([44100, 192000])('%d Hz is sent', async (sampleRate) => {
        expect((await connectToMaster({ sampleRate })).session.sampleRate).toBe(sampleRate);
    });

    it.each([32000, 384000])('%d Hz is refused', async (sampleRate) => {
        const host = new TestHost();
        await host.addMaster({ sampleRate });
        expect(await host.waitForStatus('Master', /Not sent|port/)).toBe('Not sent: the sample rate must be 44.1 to 192 kHz');
    });
});
