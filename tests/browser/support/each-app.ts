import { BUILD_TIMEOUT_MS, buildApp, startApp, type App } from './app';

/** Gives each test of a file a fresh install, and fails it on an uncaught error in the page. */
export function appForEachTest(): () => App {
  let app: App;
  beforeAll(buildApp, BUILD_TIMEOUT_MS);
  beforeEach(async () => {
    app = await startApp();
  });
  afterEach(async () => {
    await app.close();
    expect(app.pageErrors).toEqual([]);
  });
  return () => app;
}
