import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {PhoneRepositories} from 'repositories/phoneRepositories';
import type {PhoneServices} from 'services/phoneServices';
import {DEVICE_SLICES} from 'store/shared/deviceSlices';
import {recordsSlice} from './recordsSlice';
import {settingsDeliverySlice} from './settingsDeliverySlice';

export const rootReducer = combineSlices(
  ...DEVICE_SLICES,
  recordsSlice,
  settingsDeliverySlice,
);

export type PhoneState = ReturnType<typeof rootReducer>;
type PhoneDependencies = PhoneServices & {
  repositories: PhoneRepositories;
};
export type PhoneDispatch = ThunkDispatch<
  PhoneState,
  PhoneDependencies,
  UnknownAction
>;
export type PhoneThunk<Result = void> = ThunkAction<
  Result,
  PhoneState,
  PhoneDependencies,
  UnknownAction
>;
export type StartPhoneListening = TypedStartListening<
  PhoneState,
  PhoneDispatch,
  PhoneDependencies
>;
