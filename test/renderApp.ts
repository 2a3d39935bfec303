import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { createAppContext, type AppContext, type AppOptions } from './appContext';
import { flushRequests } from './timers';

interface RenderAppOptions extends AppOptions {
  url?: string;
  /** Adds or replaces routes. A key is a path under app/ without its extension. */
  routes?: Record<string, () => ReactElement | null>;
}

/** Launches the whole app at `url`, and resolves when its first requests are answered. */
export async function renderApp({
  url = '/',
  routes = {},
  ...options
}: RenderAppOptions = {}): Promise<AppContext & ReturnType<typeof renderRouter>> {
  const context = createAppContext(options);
  const view = renderRouter(
    { appDir: 'app', overrides: routes },
    { initialUrl: url, wrapper: context.wrapper },
  );
  await flushRequests();
  return { ...view, ...context };
}
