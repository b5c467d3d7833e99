import {useDispatch, useSelector} from 'react-redux';
import type {WatchDispatch, WatchState} from './rootReducer';

export const useWatchDispatch = useDispatch.withTypes<WatchDispatch>();
export const useWatchSelector = useSelector.withTypes<WatchState>();
