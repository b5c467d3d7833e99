import {View} from 'react-native';
import {Card} from 'components/phone/Card';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {
  GAME_OPTION_NAMES,
  GAME_OPTION_RANGES,
  type Settings,
} from 'domain/settings';
import {t} from 'i18n';
import {radii} from 'theme';
import {useStyles} from './styles';

interface Props {
  settings: Settings;
  onChange(change: Partial<Settings>): void;
}

export function GameDefaultsCard({settings, onChange}: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.panel}>
      {GAME_OPTION_NAMES.map(name => (
        <View key={name} style={styles.option}>
          <Text size={15} style={styles.optionName}>
            {t(`phone.settings.option.${name}`)}
          </Text>
          <Stepper
            name={t(`phone.settings.option.${name}`)}
            value={settings[name]}
            range={GAME_OPTION_RANGES[name]}
            borderRadius={radii.sm}
            onChange={value => onChange({[name]: value})}>
            <Text size={15} isCentered style={styles.optionValue}>
              {name === 'timeouts'
                ? settings[name]
                : t('phone.settings.minutes', {minutes: settings[name]})}
            </Text>
          </Stepper>
        </View>
      ))}
    </Card>
  );
}
