function maskPassword(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.password) url.password = '***';
  if (url.searchParams.has('password')) url.searchParams.set('password', '***');
  return url.href;
}

export function formatConnectionHelp(databaseUrl: string, error: unknown): string {
  // A refused connection to several addresses is an AggregateError with a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return [
    `Could not use PostgreSQL at ${maskPassword(databaseUrl)} (${message || code}).`,
    'Start PostgreSQL, or set DATABASE_URL to a server whose user may create databases:',
    '  DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/soma_dev npm run dev',
  ].join('\n');
}
