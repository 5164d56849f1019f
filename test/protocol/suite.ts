import { createTemporaryDirectory, registerCleanUp } from '../support/cleanUp';
import { defineApprovalCases } from './cases/approval';
import { defineFlowCases } from './cases/flow';
import { defineHandshakeCases } from './cases/handshake';
import { defineMalformedInputCases } from './cases/malformedInput';
import { defineSeatCases } from './cases/seats';
import type { LaunchOptions, LaunchSender, RunningSender } from './launcher';

/** Launches a sender, by default a local one with no stored state, that is stopped when the current test ends. */
export type StartSender = (options?: Partial<LaunchOptions>) => Promise<RunningSender>;

/** Defines tests that check a sender against docs/protocol.md, through its TCP port alone. */
export function describeProtocol(senderName: string, launchSender: LaunchSender) {
    const startSender: StartSender = async (options) => {
        const sender = await launchSender({ isRemote: false, stateDirectory: createTemporaryDirectory(), ...options });
        registerCleanUp(() => sender.stop());
        return sender;
    };

    describe(senderName, () => {
        describe('handshake', () => defineHandshakeCases(startSender));
        describe('seats', () => defineSeatCases(startSender));
        describe('approval', () => defineApprovalCases(startSender));
        describe('flow', () => defineFlowCases(startSender));
        describe('malformed input', () => defineMalformedInputCases(startSender));
    });
}
