import type { ApprovalPolicy, Receiver } from '../server/SenderServer';
import type { SenderStorage } from './storage';
import type { Terminal } from './Terminal';

/** Loopback as `socket.remoteAddress` spells it, on an IPv4 or a dual-stack listener. */
const LOOPBACK_ADDRESS = /^(?:::1$|(?:::ffff:)?127\.)/;

/** Allows this computer and remembered tablets, and asks at the terminal about any other, once in a run. */
export class DeskApproval implements ApprovalPolicy {
    private readonly askedIds = new Set<string>();
    private lastQuestion = Promise.resolve();

    constructor(private readonly storage: SenderStorage, private readonly terminal: Pick<Terminal, 'askQuestion' | 'printLine'>) {}

    isAllowed(receiver: Receiver): boolean {
        return LOOPBACK_ADDRESS.test(receiver.host) || this.storage.isTabletAllowed(receiver);
    }

    requestApproval(receiver: Receiver): Promise<void> {
        if (!this.askedIds.has(receiver.id)) {
            this.askedIds.add(receiver.id);
            this.lastQuestion = this.lastQuestion
                .then(() => this.askAboutReceiver(receiver))
                .catch((error: Error) => this.terminal.printLine(`The approval could not be saved: ${error.message}`));
        }
        return this.lastQuestion;
    }

    private async askAboutReceiver(receiver: Receiver): Promise<void> {
        const tablet = `${JSON.stringify(receiver.name)} at ${receiver.host.replace(/^::ffff:/, '')}`;
        const answer = await this.terminal.askQuestion(`Allow ${tablet} to receive this audio, now and in future? [y/N]`);
        if (answer === null) {
            this.terminal.printLine(`${tablet} is waiting, but there is no keyboard to ask. Run this once in a terminal to allow it.`);
        } else if (/^y(es)?$/i.test(answer.normalize('NFKC').trim())) {
            this.storage.allowTablet(receiver);
            this.askedIds.delete(receiver.id);
            this.terminal.printLine(`${tablet} is allowed.`);
        } else {
            this.terminal.printLine(`${tablet} is not allowed. You will be asked again on the next run.`);
        }
    }
}
