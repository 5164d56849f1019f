import { createTemporaryDirectory } from '../../../test/support/cleanUp';
import { SenderStorage } from './storage';

test('a sender id survives a restart', () => {
    const directory = createTemporaryDirectory();
    const firstRun = new SenderStorage(directory).claimSenderId('Studio A');
    firstRun.release();
    expect(new SenderStorage(directory).claimSenderId('Studio A').senderId).toBe(firstRun.senderId);
});

test('runs that overlap have different sender ids', () => {
    const storage = new SenderStorage(createTemporaryDirectory());
    expect(storage.claimSenderId('Studio A').senderId).not.toBe(storage.claimSenderId('Studio A').senderId);
});

test('a forgotten tablet is no longer allowed', () => {
    const storage = new SenderStorage(createTemporaryDirectory());
    const tablet = { id: 'tablet', name: 'Desk iPad', host: '192.0.2.7' };
    storage.allowTablet(tablet);
    storage.forgetTablets();
    expect(storage.isTabletAllowed(tablet)).toBe(false);
});
