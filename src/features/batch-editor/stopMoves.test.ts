import { capStopCount, listStopMoves } from './stopMoves';

describe('listStopMoves', () => {
  it('offers every move to a stop in the middle', () => {
    expect(listStopMoves(2, 5).map(({ toIndex }) => toIndex)).toEqual([0, 1, 3, 4]);
  });

  it('offers one move per destination', () => {
    expect(listStopMoves(1, 3).map(({ name }) => name)).toEqual(['up', 'down']);
  });

  it('offers no move to the only stop', () => {
    expect(listStopMoves(0, 1)).toEqual([]);
  });
});

describe('capStopCount', () => {
  it.each([0, 1, 2, 7, 8, 9])('keeps the move names of the stop at index %i of 10', (index) => {
    const listNames = (stopCount: number) =>
      listStopMoves(index, stopCount).map(({ name }) => name);

    expect(listNames(capStopCount(index, 10))).toEqual(listNames(10));
  });

  it('does not change for an early stop when a stop is added', () => {
    expect(capStopCount(2, 11)).toBe(capStopCount(2, 10));
  });
});
