/** The simulator polls this route every few seconds for each hero, which would bury other lines. */
const RIDER_POLL_FIELDS = '"path":"/rider/batches","status":200';

export const logOutput = {
  write(line: string): void {
    if (!line.includes(RIDER_POLL_FIELDS)) process.stdout.write(line);
  },
};
