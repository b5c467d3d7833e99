import type {SyncTransport} from 'services/syncTransport';
import type {ReceiveHandler} from 'services/syncTransport/messages';
import type {Store} from '@reduxjs/toolkit';
import {selectIsLoaded, selectLaunchStatus} from './launchSlice';
import {reachabilityChanged} from './linkSlice';
import {noticeRaised} from './noticesSlice';
import {waitForState} from './storeTasks';

type LaunchState = Parameters<typeof selectLaunchStatus>[0];

/** Accepts requests once the stored records are loaded; the link holds them until then. */
export async function connectSyncTransport(
  store: Store<LaunchState>,
  syncTransport: SyncTransport,
  handler: Omit<ReceiveHandler, 'reportNewerFormat'>,
): Promise<void> {
  syncTransport.onReachabilityChange(isReachable =>
    store.dispatch(reachabilityChanged(isReachable)),
  );
  await waitForState(store, selectIsLoaded);
  syncTransport.onReceive({
    ...handler,
    reportNewerFormat: () => store.dispatch(noticeRaised('updateRequired')),
  });
  await syncTransport.checkReachability();
}

/** The body of the headless task: resolves when nothing is left to send. */
export async function runSyncTask<State extends LaunchState>(
  store: Store<State>,
  syncTransport: SyncTransport,
  selectSyncJob: (state: State) => unknown,
): Promise<void> {
  await waitForState(store, state => selectLaunchStatus(state) !== 'loading');
  await syncTransport.checkReachability();
  await waitForState(store, state => selectSyncJob(state) === undefined);
}
