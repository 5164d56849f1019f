import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Browser, chromium, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';
import type { SenderAddress } from '@/stream/socket';
import { attachRelay } from '../../../dev/server/relay';
import { SenderList } from '../../../dev/server/SenderList';
import { startStandIn } from '../../stand-in';
import { kernels } from '../../support/kernels';
import { createSixStemProgramme } from '../../support/sixStemProgramme';

export interface AppOptions {
    /** localStorage entries for the first launch. A reload keeps what the app has stored since. */
    storage?: Record<string, string>;
    viewport?: { width: number; height: number };
    deviceScaleFactor?: number;
    hasTouch?: boolean;
    isNetworkDenied?: boolean;
    /** Runs before the page loads. */
    preparePage?(page: Page): Promise<unknown>;
}

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** These cost over a second of CPU for each profile, or use the network. The list replaces Playwright's own. */
const DISABLED_FEATURES = [
    'WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess', 'MediaRouter', 'DialMediaRouteProvider',
    'OptimizationHints', 'Translate', 'AutofillServerCommunication',
];
const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`];

function findChromium() {
    const executablePath = process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return executablePath;
}

/** Runs in the page before each load. */
function seedStorage(entries: Record<string, string>) {
    if (location.protocol === 'http:' && localStorage.length === 0) {
        Object.assign(localStorage, entries);
    }
}

/** Browser profiles and senders that see only each other, whatever else runs on the machine. `buildPage` must have run. */
export class BrowserFixture {
    /** Console errors and warnings, and uncaught exceptions, of every page since the last reset. */
    consoleProblems: string[] = [];
    private browser?: Promise<Browser>;
    private senders: Array<{ address: SenderAddress; isDiscoverable: boolean }> = [];
    private cleanups: Array<() => unknown> = [];

    /** Lets the pages reach a sender that the caller started. */
    addSender(address: SenderAddress, { isDiscoverable = true } = {}) {
        this.senders = [...this.senders.filter((sender) => sender.address.port !== address.port), { address, isDiscoverable }];
    }

    async startSender(options: Parameters<typeof startStandIn>[0] = {}, { isDiscoverable = true } = {}) {
        const standIn = await startStandIn(options);
        this.cleanups.push(() => standIn.close());
        this.addSender(standIn.address, { isDiscoverable });
        return standIn;
    }

    /** Starts a sender that plays the synthesised 7.1.4 master and its six stems. */
    startProgrammeSender() {
        const programme = createSixStemProgramme(kernels);
        this.cleanups.push(() => programme.dispose());
        return this.startSender({ name: 'Stage 1', programme, sources: [...programme.session.sources] });
    }

    /** Opens the app in a new browser profile. */
    async openApp({ storage = {}, isNetworkDenied = false, preparePage, ...contextOptions }: AppOptions = {}) {
        const origin = await this.startServer(isNetworkDenied);
        this.browser ??= chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
        const context = await (await this.browser).newContext({ viewport: { width: 1366, height: 1024 }, ...contextOptions });
        await context.addInitScript(seedStorage, storage);
        this.cleanups.push(() => context.close());

        const page = await context.newPage();
        page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
        page.on('console', (message) => {
            if (['error', 'warning'].includes(message.type())) {
                this.consoleProblems.push(message.text());
            }
        });
        await preparePage?.(page);
        await page.goto(origin);
        return page;
    }

    /** Closes every page, server and sender. */
    async reset() {
        for (const cleanup of this.cleanups.splice(0).reverse()) {
            await cleanup();
        }
        this.senders = [];
        this.consoleProblems = [];
    }

    async close() {
        await this.reset();
        await (await this.browser)?.close();
    }

    private async startServer(isNetworkDenied: boolean) {
        const server = createServer(sirv(process.env.CUPOLA_PAGE_DIRECTORY));
        const senderList = new SenderList(() => this.senders.filter((sender) => sender.isDiscoverable).map((sender) => sender.address));
        const isSenderAddress = ({ host, port }: SenderAddress) => {
            return this.senders.some(({ address }) => address.host === host && address.port === port);
        };
        attachRelay(server, { senderList, isSenderAddress, isNetworkDenied });
        this.cleanups.push(() => senderList.close(), () => server.close());
        await once(server.listen(0, '127.0.0.1'), 'listening');
        return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    }
}
