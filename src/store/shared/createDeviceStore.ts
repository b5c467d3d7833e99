import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {RecordStoreEvents} from 'repositories/recordStore';
import {noticeRaised, saveFailureChanged} from './noticesSlice';

/** Thunks and listeners receive the services and the repositories as `extra`. */
export function createDeviceStore<State, Services, Repositories>(
  reducer: Reducer<State>,
  services: Services,
  createRepositories: (
    services: Services,
    events: RecordStoreEvents,
  ) => Repositories,
) {
  const repositories = createRepositories(services, {
    onUnreadableRecord() {
      store.dispatch(noticeRaised('unreadableRecord'));
    },
    onSaveFailureChange(isFailing) {
      store.dispatch(saveFailureChanged(isFailing));
    },
  });
  const extra = {...services, repositories};
  const {middleware, startListening} = createListenerMiddleware<
    State,
    ThunkDispatch<State, typeof extra, UnknownAction>,
    typeof extra
  >({extra});
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // Both checks walk the whole state on each action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
        thunk: {extraArgument: extra},
      }).prepend(middleware),
  });
  return {store, startListening};
}
