import { createTemporaryDirectory } from '../../../test/support/cleanUp';
import { DeskApproval } from './DeskApproval';
import { SenderStorage } from './storage';

const TABLET = { id: 'tablet', name: 'Desk iPad', host: '::ffff:192.0.2.7' };

function createApproval(answer) {
    const terminal = { askQuestion: jest.fn(async () => answer), printLine: jest.fn() };
    return { terminal, approval: new DeskApproval(new SenderStorage(createTemporaryDirectory()), terminal) };
}

test.each([
    ['127.0.0.1', true], ['::1', true], ['::ffff:127.0.0.1', true], ['192.0.2.127', false], ['::1:2', false], ['', false],
])('a new receiver at %j is allowed unasked: %s', (host, expected) => {
    expect(createApproval('').approval.isAllowed({ ...TABLET, host })).toBe(expected);
});

test.each([['y', true], [' Yes ', true], ['', false], ['n', false], [null, false]])('the answer %j allows the tablet: %s', async (answer, expected) => {
    const { approval } = createApproval(answer);
    await approval.requestApproval(TABLET);
    expect(approval.isAllowed(TABLET)).toBe(expected);
});

test('a refused tablet that reconnects is not asked about again', async () => {
    const { approval, terminal } = createApproval('n');
    await approval.requestApproval(TABLET);
    await approval.requestApproval(TABLET);
    expect(terminal.askQuestion.mock.calls).toEqual([[expect.stringContaining('"Desk iPad" at 192.0.2.7')]]);
});
