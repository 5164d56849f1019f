// Adds to Hermes 0.12 the globals that React Native 0.89 and its Hermes provide and that portable code may use.
// Nothing that only Node or browsers have belongs here: no Buffer, crypto, structuredClone or WebAssembly.
/* global globalThis */

globalThis.global = globalThis;

const printValues = (...values) => globalThis.print(...values);
globalThis.console = { log: printValues, info: printValues, warn: printValues, error: printValues };

// The clock runs in real time while code runs, and jumps over the idle time between timers.
const getRealTime = Date.now;
const scheduleTask = globalThis.setTimeout;
const timers = new Map();
let skippedMs = 0;
let lastTimerId = 0;

Date.now = () => getRealTime() + skippedMs;
const startTime = Date.now();
globalThis.performance = { now: () => Date.now() - startTime };

function runNextTimer() {
    if (timers.size === 0) {
        return;
    }
    const [id, timer] = Array.from(timers).reduce((earliest, entry) => (entry[1].dueTime < earliest[1].dueTime ? entry : earliest));
    skippedMs += Math.max(0, timer.dueTime - Date.now());
    timers.delete(id);
    if (timer.repeats) {
        addTimer(id, timer);
    }
    timer.callback();
}

function addTimer(id, timer) {
    timers.set(id, { ...timer, dueTime: Date.now() + timer.delayMs });
    scheduleTask(runNextTimer, 0);
    return id;
}

globalThis.setTimeout = (callback, delayMs = 0) => addTimer(++lastTimerId, { callback, delayMs, repeats: false });
globalThis.setInterval = (callback, delayMs) => addTimer(++lastTimerId, { callback, delayMs, repeats: true });
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), 16);
globalThis.clearTimeout = (id) => timers.delete(id);
globalThis.clearInterval = clearTimeout;
globalThis.cancelAnimationFrame = clearTimeout;
globalThis.queueMicrotask = (callback) => Promise.resolve().then(callback);

const toBytes = (binaryText) => Uint8Array.from(binaryText, (character) => character.charCodeAt(0));

function toBinaryText(bytes) {
    const maxArgumentCount = 8192;
    let text = '';
    for (let offset = 0; offset < bytes.length; offset += maxArgumentCount) {
        text += String.fromCharCode.apply(null, bytes.subarray(offset, offset + maxArgumentCount));
    }
    return text;
}

globalThis.atob ??= (text) => toBinaryText(require('base64-js').toByteArray(text));
globalThis.btoa ??= (binaryText) => require('base64-js').fromByteArray(toBytes(binaryText));

globalThis.TextEncoder ??= class {
    encode(text) {
        return toBytes(unescape(encodeURIComponent(text)));
    }

    encodeInto(text, target) {
        target.set(this.encode(text).subarray(0, target.length));
    }
};

globalThis.TextDecoder ??= class {
    decode(bytes) {
        const binaryText = toBinaryText(bytes);
        return /^[ -~]*$/.test(binaryText) ? binaryText : decodeURIComponent(escape(binaryText));
    }
};

function addMethods(target, methods) {
    for (const [name, value] of Object.entries(methods).filter(([candidate]) => !(candidate in target))) {
        Object.defineProperty(target, name, { value, writable: true, configurable: true });
    }
}

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
    addMethods(prototype, {
        at(index) {
            return this[index < 0 ? this.length + index : index];
        },
    });
}

addMethods(Promise, {
    allSettled: (promises) => Promise.all(promises.map((promise) => Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
    ))),
});
