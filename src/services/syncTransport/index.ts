import type {Settings} from 'domain/settings';
import type {Spec as DeviceLinkModule} from 'native/NativeDeviceLink';
import type {AudioFiles} from 'services/audioFiles';
import {encodeJsonItem} from './encoding';
import {createGameSender, type SendGame} from './gameSender';
import {createItemSender} from './itemSender';
import type {Acknowledgement, ReceiveHandler} from './messages';
import {createReceiver} from './receiver';

export interface SyncTransport {
  /** Resolves once the peer holds the game and all of its recordings. */
  send: SendGame;
  pushSettings(settings: Settings): Promise<Acknowledgement>;
  onReceive(handler: ReceiveHandler): void;
  onReachabilityChange(handler: (isReachable: boolean) => void): void;
  /** Queries the link now, since not every change raises an event. */
  checkReachability(): Promise<boolean>;
}

export function createSyncTransport(
  link: DeviceLinkModule,
  audioFiles: AudioFiles,
): SyncTransport {
  const reachabilityHandlers: ((isReachable: boolean) => void)[] = [];
  let wasReachable = false;

  async function checkReachability() {
    const isReachable = await link.isPeerNearby().catch(() => false);
    if (isReachable !== wasReachable) {
      wasReachable = isReachable;
      reachabilityHandlers.forEach(handler => handler(isReachable));
    }
    return isReachable;
  }

  const sendItem = createItemSender(link, checkReachability);
  const sendGame = createGameSender(sendItem, audioFiles);
  link.onPeerChange(() => {
    checkReachability();
  });

  return {
    send(game, recordings, onProgress) {
      link.startSyncTask();
      return sendGame(game, recordings, onProgress);
    },
    pushSettings(settings) {
      link.startSyncTask();
      return sendItem(
        {kind: 'settings', id: 'settings'},
        encodeJsonItem(settings),
      );
    },
    onReceive(handler) {
      const handleRequest = createReceiver(handler);
      link.onRequest(async request => {
        link.sendReply(request.requestId, await handleRequest(request));
      });
      link.startListening();
    },
    onReachabilityChange(handler) {
      reachabilityHandlers.push(handler);
    },
    checkReachability,
  };
}
