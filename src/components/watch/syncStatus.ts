import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import type {IconLabelProps} from 'components/IconLabel';
import type {SyncState} from 'domain/game';
import {t} from 'i18n';

const APPEARANCES = {
  local: {glyph: Watch, color: 'textSecondary'},
  pending: {glyph: RefreshCw, color: 'warning'},
  syncing: {glyph: RefreshCw, color: 'highlight'},
  synced: {glyph: Check, color: 'running'},
  failed: {glyph: TriangleAlert, color: 'accentText'},
} as const;

export function getSyncLabelProps(
  syncState: SyncState,
  isTransferring: boolean,
): IconLabelProps {
  const status = isTransferring ? 'syncing' : syncState;
  return {...APPEARANCES[status], text: t(`watch.sync.${status}`)};
}
