import { api } from '../api';
import { updateCachedBatches } from '../api/batchCache';
import type { AppThunk } from '../types';
import type { EventLog } from './EventLog';
import { patchBatch, patchStopDetail, patchStopList } from './patches';

const { selectCachedArgsForQuery, updateQueryData } = api.util;

function patchStops(log: EventLog): AppThunk {
  return (dispatch, getState) => {
    for (const arg of selectCachedArgsForQuery(getState(), 'listStops')) {
      dispatch(
        updateQueryData('listStops', arg, (list) =>
          patchStopList(list, log.getBatchEvents(arg.id)),
        ),
      );
    }
    for (const arg of selectCachedArgsForQuery(getState(), 'getStop')) {
      dispatch(
        updateQueryData('getStop', arg, (stop) =>
          patchStopDetail(stop, log.getBatchEvents(stop.batchId)),
        ),
      );
    }
  };
}

function patchHeroes(log: EventLog): AppThunk {
  return (dispatch, getState) => {
    for (const arg of selectCachedArgsForQuery(getState(), 'listHeroes')) {
      const { startedTimeStamp = 0 } = api.endpoints.listHeroes.select(arg)(getState());
      const eventsByHeroId = new Map(
        log
          .getUnversionedEventsSince(startedTimeStamp)
          .flatMap((event) => (event.type === 'hero.availability' ? [[event.heroId, event]] : [])),
      );
      // This runs on every change of the cache, and Immer makes a proxy of each hero that it visits.
      if (eventsByHeroId.size === 0) continue;
      dispatch(
        updateQueryData('listHeroes', arg, ({ items }) => {
          for (const hero of items) {
            const { availability, activeBatchCount, lastSeenAt } =
              eventsByHeroId.get(hero.id) ?? hero;
            Object.assign(hero, { availability, activeBatchCount, lastSeenAt });
          }
        }),
      );
    }
  };
}

function patchVendor(log: EventLog): AppThunk {
  return (dispatch, getState) => {
    const { startedTimeStamp = 0 } = api.endpoints.getVendor.select()(getState());
    const event = log
      .getUnversionedEventsSince(startedTimeStamp)
      .find((candidate) => candidate.type === 'vendor.updated');
    if (!event) return;
    dispatch(
      updateQueryData('getVendor', undefined, (vendor) => {
        vendor.approvalStatus = event.approvalStatus;
        vendor.rejectionNote = event.rejectionNote;
      }),
    );
  };
}

/** Brings every cached response up to date with `log`. It dispatches no action if they all are. */
export function applyEventLog(log: EventLog): AppThunk {
  return (dispatch) => {
    // The stops go first: a batch that is ahead of its stops has them refetched.
    dispatch(patchStops(log));
    dispatch(
      updateCachedBatches((batch) => {
        const event = log.getLatestBatchEvent(batch.id);
        if (event) patchBatch(batch, event);
      }),
    );
    dispatch(patchHeroes(log));
    dispatch(patchVendor(log));
  };
}
