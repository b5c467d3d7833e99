import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Watch from 'lucide-react-native/icons/watch';
import {ScrollView, View} from 'react-native';
import {Button} from 'components/Button';
import {Icon} from 'components/Icon';
import {Badge, type BadgeTone} from 'components/phone/Badge';
import {Card, cardStyles} from 'components/phone/Card';
import {InfoRow} from 'components/phone/InfoRow';
import {SectionHeading} from 'components/phone/SectionHeading';
import {TextButton} from 'components/phone/TextButton';
import {t} from 'i18n';
import {PhoneScreen, screenStyles} from 'screens/phone/PhoneScreen';
import type {DeliveryStatus} from 'store/phone/settingsThunks';
import {useDisplay} from 'theme';
import {GameDefaultsCard} from './GameDefaultsCard';
import {HapticsCard} from './HapticsCard';
import {StorageCard} from './StorageCard';
import {useStyles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

const DELIVERY_TONES: Record<DeliveryStatus, BadgeTone> = {
  sent: 'success',
  sending: 'neutral',
  waiting: 'warning',
  failed: 'warning',
};

export function Settings() {
  const styles = useStyles();
  const viewModel = useSettingsViewModel();
  const {settings, changeSettings, deliveryStatus} = viewModel;
  const fitsHeader = useDisplay().fontScale <= 1.15;
  const deliveryBadge = (
    <View aria-live="polite" style={styles.deliveryBadge}>
      <Badge
        glyph={Watch}
        tone={DELIVERY_TONES[deliveryStatus]}
        text={t(`phone.settings.delivery.${deliveryStatus}`)}
      />
    </View>
  );

  return (
    <PhoneScreen
      title={t('phone.settings.title')}
      trailing={fitsHeader && deliveryBadge}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        {!fitsHeader && deliveryBadge}
        {deliveryStatus === 'failed' && (
          <Card style={styles.panel}>
            <InfoRow
              glyph={TriangleAlert}
              title={t('phone.settings.deliveryFailed')}
            />
            <TextButton
              label={t('common.retry')}
              variant="primary"
              onPress={viewModel.retryDelivery}
            />
          </Card>
        )}
        <SectionHeading>{t('phone.settings.newGames')}</SectionHeading>
        <GameDefaultsCard settings={settings} onChange={changeSettings} />
        <SectionHeading>{t('phone.settings.onWrist')}</SectionHeading>
        <HapticsCard settings={settings} onChange={changeSettings} />
        <StorageCard storage={viewModel.storage} />
        <Button
          label={t('phone.about.title')}
          style={cardStyles.card}
          onPress={viewModel.openAbout}>
          <InfoRow glyph={ShieldCheck} title={t('phone.about.title')}>
            <Icon glyph={ChevronRight} size={20} color="textSecondary" />
          </InfoRow>
        </Button>
      </ScrollView>
    </PhoneScreen>
  );
}
