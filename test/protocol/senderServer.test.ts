// The suite against the command line's server, in this process and on loopback. `npm run test:plugin` runs it against whole senders.
import { SenderStorage } from '../../companion/cli/sender/storage';
import { startStandIn } from '../stand-in';
import { MASTER_SIGNALS, STEM_LABEL, STEM_SIGNALS } from './programme';
import { describeProtocol } from './suite';

const [L, R, C, LFE, Ls, Rs] = MASTER_SIGNALS;

describeProtocol('the sender server', async ({ isRemote, stateDirectory }) => {
    const standIn = await startStandIn({
        sources: [{ format: '5.1' }, { format: 'stereo', label: STEM_LABEL }],
        signals: { 'master': { L, R, C, LFE, Ls, Rs }, 'stem-1': { L: STEM_SIGNALS[0], R: STEM_SIGNALS[1] } },
        speed: 4,
        requiresApproval: isRemote,
        storage: new SenderStorage(stateDirectory),
    });
    return { address: standIn.address, allowWaitingReceiver: () => standIn.allowWaitingReceivers(), stop: () => standIn.close() };
});
