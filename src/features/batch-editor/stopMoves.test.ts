import { listStopMoves } from './stopMoves';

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
