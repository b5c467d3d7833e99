import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {Card} from 'components/phone/Card';
import {TextButton} from 'components/phone/TextButton';
import {Text} from 'components/Text';
import {
  HAPTIC_STRENGTHS,
  PLAY_ALERT_CHOICES_SEC,
  togglePlayAlert,
  type Settings,
} from 'domain/settings';
import {t} from 'i18n';
import {useStyles} from './styles';

interface ChoiceProps {
  role: 'checkbox' | 'radio';
  label: string;
  isChecked: boolean;
  onPress(): void;
}

function Choice({isChecked, ...buttonProps}: ChoiceProps) {
  const styles = useStyles();
  return (
    <TextButton
      aria-checked={isChecked}
      variant={isChecked ? 'primary' : 'secondary'}
      color={isChecked ? 'text' : 'textSecondary'}
      glyph={isChecked ? Check : undefined}
      style={styles[buttonProps.role]}
      {...buttonProps}
    />
  );
}

interface Props {
  settings: Settings;
  onChange(change: Partial<Settings>): void;
}

export function HapticsCard({
  settings: {playAlertsSec, haptic},
  onChange,
}: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      <Text size={15}>{t('phone.settings.playAlerts')}</Text>
      <View style={styles.choices}>
        {PLAY_ALERT_CHOICES_SEC.map(seconds => (
          <Choice
            key={seconds}
            role="checkbox"
            label={t('phone.settings.seconds', {seconds})}
            isChecked={playAlertsSec.includes(seconds)}
            onPress={() =>
              onChange({playAlertsSec: togglePlayAlert(playAlertsSec, seconds)})
            }
          />
        ))}
      </View>
      <Text size={15} style={styles.laterGroup}>
        {t('phone.settings.vibration')}
      </Text>
      <View role="radiogroup" style={styles.choices}>
        {HAPTIC_STRENGTHS.map(strength => (
          <Choice
            key={strength}
            role="radio"
            label={t(`phone.settings.strength.${strength}`)}
            isChecked={haptic === strength}
            onPress={() => onChange({haptic: strength})}
          />
        ))}
      </View>
    </Card>
  );
}
