import {useDispatch, useSelector} from 'react-redux';
import type {PhoneDispatch, PhoneState} from './rootReducer';

export const usePhoneDispatch = useDispatch.withTypes<PhoneDispatch>();
export const usePhoneSelector = useSelector.withTypes<PhoneState>();
