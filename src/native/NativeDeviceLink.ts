import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type LinkRequest = {
  requestId: string;
  header: string;
  /** Sent as raw bytes. Base64 with padding and without line breaks. */
  bodyBase64: string;
};

export interface Spec extends TurboModule {
  /** True when the other device has the app and is directly connected. */
  isPeerNearby(): Promise<boolean>;
  /**
   * Resolves with the peer's reply. Rejects when no peer is nearby, when
   * delivery fails, or after `requestTimeoutMs`.
   */
  sendRequest(
    header: string,
    bodyBase64: string,
    requestTimeoutMs: number,
  ): Promise<string>;
  /** Releases the requests that arrived before `onRequest` had a listener. */
  startListening(): void;
  sendReply(requestId: string, reply: string): void;
  /**
   * Starts the headless sync task unless it is running. JavaScript timers keep
   * running in the background until that task resolves.
   */
  startSyncTask(): void;
  readonly onRequest: CodegenTypes.EventEmitter<LinkRequest>;
  /** Emits when `isPeerNearby` may have changed, and when the app resumes. */
  readonly onPeerChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceLink');
