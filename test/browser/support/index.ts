import { BrowserFixture } from './BrowserFixture';

export * from './actions';

/** Importing this module makes every test of the file fail on a console error or warning, and closes what it opened. */
export const fixture = new BrowserFixture();

export const openApp = fixture.openApp.bind(fixture);
export const startSender = fixture.startSender.bind(fixture);

afterEach(async () => {
    const problems = [...fixture.consoleProblems];
    await fixture.reset();
    expect(problems).toEqual([]);
});

afterAll(() => fixture.close());
