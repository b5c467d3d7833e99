import type {
  LinkRequest,
  Spec as DeviceLinkModule,
} from 'native/NativeDeviceLink';
import {FakeEmitter} from './FakeEmitter';
import type {FakeProcess} from './FakeProcess';

export type LinkMode = 'ok' | 'unreachable' | 'refuse' | 'slow';
export type DeviceRole = 'watch' | 'phone';

type Frame = Omit<LinkRequest, 'requestId'>;

/** Carries a frame to `deliver` and resolves with the reply that gets back. */
export type Transmit = (
  frame: Frame,
  deliver: (frame: Frame) => Promise<string>,
) => Promise<string>;

const MAX_REQUEST_BYTE_COUNT = 100_000;

/** Longer than the timeout of a sync attempt. */
const SLOW_DELAY_MS = 45_000;

interface Endpoint {
  process: FakeProcess;
  isListening: boolean;
  requests: FakeEmitter<LinkRequest>;
  peerChanges: FakeEmitter<void>;
}

/** The connection between a watch and a phone, in memory. */
export class FakeLink {
  mode: LinkMode = 'ok';
  sentByteCount = 0;
  /** Replace it to inject faults. */
  transmit: Transmit = (frame, deliver) => deliver(frame);

  private readonly endpoints = new Map<DeviceRole, Endpoint>();
  private readonly replyResolvers = new Map<string, (reply: string) => void>();
  private heldRequests: {role: DeviceRole; request: LinkRequest}[] = [];
  private requestCount = 0;

  setMode(mode: LinkMode): void {
    this.mode = mode;
    for (const {process, peerChanges} of this.endpoints.values()) {
      if (process.isAlive) {
        peerChanges.emit();
      }
    }
  }

  /** Resolves with the reply. A request waits until its device is listening. */
  deliver(role: DeviceRole, frame: Frame): Promise<string> {
    const requestId = String(++this.requestCount);
    return new Promise(resolve => {
      this.replyResolvers.set(requestId, resolve);
      this.heldRequests.push({role, request: {...frame, requestId}});
      this.releaseRequests(role);
    });
  }

  connect(role: DeviceRole, process: FakeProcess): DeviceLinkModule {
    const peerRole = role === 'watch' ? 'phone' : 'watch';
    const endpoint: Endpoint = {
      process,
      isListening: false,
      requests: new FakeEmitter(),
      peerChanges: new FakeEmitter(),
    };
    this.endpoints.set(role, endpoint);

    return {
      isPeerNearby: () =>
        process.runOperation(
          'isPeerNearby',
          [],
          () => this.mode !== 'unreachable',
        ),
      sendRequest: (header, bodyBase64, requestTimeoutMs) =>
        process.runOperation('sendRequest', [], () =>
          this.send(process, peerRole, {header, bodyBase64}, requestTimeoutMs),
        ),
      startListening: () => {
        endpoint.isListening = true;
        this.releaseRequests(role);
      },
      sendReply: (requestId, reply) => {
        this.sentByteCount += reply.length;
        this.replyResolvers.get(requestId)?.(reply);
        this.replyResolvers.delete(requestId);
      },
      // The fakes have no background state for the task to keep awake.
      startSyncTask: () => undefined,
      onRequest: endpoint.requests.subscribe,
      onPeerChange: endpoint.peerChanges.subscribe,
    };
  }

  private releaseRequests(role: DeviceRole): void {
    const endpoint = this.endpoints.get(role);
    if (endpoint?.isListening && endpoint.process.isAlive) {
      const released = this.heldRequests.filter(held => held.role === role);
      this.heldRequests = this.heldRequests.filter(held => held.role !== role);
      released.forEach(({request}) => endpoint.requests.emit(request));
    }
  }

  private send(
    process: FakeProcess,
    peerRole: DeviceRole,
    frame: Frame,
    requestTimeoutMs: number,
  ): Promise<string> {
    const byteCount = 4 + frame.header.length + atob(frame.bodyBase64).length;
    if (byteCount > MAX_REQUEST_BYTE_COUNT) {
      throw new Error(`A request of ${byteCount} bytes exceeds the limit`);
    }
    if (this.mode === 'unreachable' || this.mode === 'refuse') {
      throw new Error(`Delivery failed in link mode ${this.mode}`);
    }
    this.sentByteCount += byteCount;

    return new Promise((resolve, reject) => {
      const cancelTimeout = process.startTimer(
        () => reject(new Error(`No reply within ${requestTimeoutMs} ms`)),
        requestTimeoutMs,
      );
      const transmitFrame = () =>
        this.transmit(frame, arrived => this.deliver(peerRole, arrived))
          .then(resolve, reject)
          .finally(cancelTimeout);
      if (this.mode === 'slow') {
        process.startTimer(transmitFrame, SLOW_DELAY_MS);
      } else {
        transmitFrame();
      }
    });
  }
}
