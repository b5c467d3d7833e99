import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserX from 'lucide-react-native/icons/user-x';
import {ScrollView, View} from 'react-native';
import {Logo} from 'components/Logo';
import {Card} from 'components/phone/Card';
import {InfoRow} from 'components/phone/InfoRow';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {PhoneScreen, screenStyles} from 'screens/phone/PhoneScreen';
import {version} from '../../../../package.json';
import {styles} from './styles';

const POLICIES = [
  {name: 'account', glyph: UserX},
  {name: 'location', glyph: MapPinOff},
  {name: 'tracking', glyph: EyeOff},
  {name: 'price', glyph: Gift},
] as const;

export function About() {
  return (
    <PhoneScreen title={t('phone.about.title')}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <View style={styles.brand}>
          <Logo size={84} />
          <Text size={22} weight="black" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text size={13} weight="semiBold" color="textSecondary">
            {t('phone.about.version', {version})}
          </Text>
        </View>
        <Card style={styles.statement}>
          <Text role="heading" size={17}>
            {t('phone.about.privacyTitle')}
          </Text>
          <Text size={15} weight="semiBold" color="textSecondary">
            {t('phone.about.privacy')}
          </Text>
          <Text size={15} weight="semiBold" color="textSecondary">
            {t('phone.about.sync')}
          </Text>
        </Card>
        <Card style={styles.policies}>
          {POLICIES.map(({name, glyph}) => (
            <InfoRow
              key={name}
              glyph={glyph}
              title={t(`phone.about.policy.${name}.title`)}
              detail={t(`phone.about.policy.${name}.detail`)}
            />
          ))}
        </Card>
      </ScrollView>
    </PhoneScreen>
  );
}
