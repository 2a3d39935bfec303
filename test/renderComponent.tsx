import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createAppContext, type AppContext, type AppOptions } from './appContext';
import { flushRequests } from './timers';

/** Renders `element` inside the app's providers and store, without the router. */
export async function renderComponent(
  element: ReactElement,
  options: AppOptions = {},
): Promise<AppContext & RenderResult> {
  const context = createAppContext(options);
  // As in the app, nothing is rendered before the session is restored.
  const view = render(<></>, { wrapper: context.wrapper });
  await flushRequests();
  view.rerender(element);
  await flushRequests();
  return { ...view, ...context };
}
