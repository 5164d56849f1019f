import { z } from 'zod';
import type { SenderAddress } from './socket';
import { DEFAULT_PORT } from './wire/constants';

type AddressError = 'empty' | 'invalidHost' | 'invalidIpv4' | 'invalidIpv6' | 'invalidPort';

const MAX_PORT = 65535;
const MAX_TEXT_LENGTH = 1024;
const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

/** Undoes what keyboards and pasting add: full-width forms, invisible marks, spaces around separators, a scheme and a slash. */
function normalizeText(text: string): string {
    return text
        .normalize('NFKC')
        .replace(/\u3002/g, '.')
        .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
        .trim()
        .replace(/\s*([.:/[\]])\s*/g, '$1')
        .replace(/^[a-z][a-z\d+.-]*:\/\//i, '')
        .replace(/\/+$/, '');
}

/** The port follows a colon or a space. A bare IPv6 address has several colons, so its last group is never a port. */
function splitPort(text: string): { host: string; portText?: string } {
    const match = /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text) ?? /^(\S*\.\S*)\s+(\d+)$/.exec(text);
    return match ? { host: match[1], portText: match[2] } : { host: text };
}

function parseHost(text: string): { host: string } | { error: AddressError } {
    if (text.includes(':')) {
        // A link-local address names its interface after a percent sign.
        return z.regexes.ipv6.test(text.replace(/%[\w.-]+$/, '')) ? { host: text } : { error: 'invalidIpv6' };
    }
    if (/^[\d.,]+$/.test(text)) {
        // Some numeric keypads offer only a decimal comma. A resolver would read a leading zero as octal.
        const host = text.replace(/,/g, '.').replace(/\b0+(?=\d)/g, '');
        return z.regexes.ipv4.test(host) ? { host } : { error: 'invalidIpv4' };
    }
    // Windows allows underscores in computer names, and resolvers accept them.
    return z.regexes.hostname.test(text.replace(/_/g, 'x')) ? { host: text.toLowerCase() } : { error: 'invalidHost' };
}

/** Parses a typed or pasted sender address: a host name, an IPv4 or an IPv6 address, with or without a port. */
export function parseAddress(typedText: string): { address: SenderAddress } | { error: AddressError } {
    if (typedText.length > MAX_TEXT_LENGTH) {
        return { error: 'invalidHost' };
    }
    const text = normalizeText(typedText);
    if (text === '') {
        return { error: 'empty' };
    }

    const { host, portText = String(DEFAULT_PORT) } = splitPort(text);
    const result = parseHost(host.replace(IPV4_MAPPED_PREFIX, ''));
    if ('error' in result) {
        return result;
    }
    const port = Number(portText);
    return /^\d+$/.test(portText) && port >= 1 && port <= MAX_PORT ? { address: { host: result.host, port } } : { error: 'invalidPort' };
}
