import HardDrive from 'lucide-react-native/icons/hard-drive';
import {Card} from 'components/phone/Card';
import {InfoRow} from 'components/phone/InfoRow';
import {Text} from 'components/Text';
import {formatByteCount, t} from 'i18n';
import type {SettingsViewModel} from './useSettingsViewModel';

export function StorageCard({storage}: Pick<SettingsViewModel, 'storage'>) {
  const {value: usage, hasFailed} = storage;
  const detail =
    usage === undefined
      ? t(
          hasFailed
            ? 'phone.settings.storageUnknown'
            : 'phone.settings.storageMeasuring',
        )
      : t('phone.settings.storageDetail', {
          count: usage.fileCount,
          free: formatByteCount(usage.freeByteCount),
        });

  return (
    <Card>
      <InfoRow
        glyph={HardDrive}
        title={t('phone.settings.storageUsed')}
        detail={detail}>
        {usage && <Text size={16}>{formatByteCount(usage.byteCount)}</Text>}
      </InfoRow>
    </Card>
  );
}
