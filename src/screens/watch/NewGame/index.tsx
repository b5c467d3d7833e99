import {View} from 'react-native';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {EdgeButton} from 'components/watch/EdgeButton';
import {ListHeading} from 'components/watch/ListHeading';
import {QuestionDialog} from 'components/watch/QuestionDialog';
import {WatchList} from 'components/watch/WatchList';
import {GAME_OPTION_NAMES, GAME_OPTION_RANGES} from 'domain/settings';
import {t} from 'i18n';
import {useStyles} from './styles';
import {TitleField} from './TitleField';
import {useNewGameViewModel} from './useNewGameViewModel';

export function NewGame() {
  const styles = useStyles();
  const viewModel = useNewGameViewModel();
  const {options, discard} = viewModel;

  return (
    <WatchList
      contentStyle={styles.list}
      footer={
        <EdgeButton label={t('watch.setup.start')} onTap={viewModel.start} />
      }>
      <ListHeading>{t('watch.newGame')}</ListHeading>
      <TitleField
        title={viewModel.title}
        typedTitle={viewModel.typedTitle}
        onChange={viewModel.setTypedTitle}
      />
      {GAME_OPTION_NAMES.map(name => (
        <Stepper
          key={name}
          name={t(`watch.setup.option.${name}`)}
          value={options[name]}
          range={GAME_OPTION_RANGES[name]}
          onChange={value => viewModel.setOption(name, value)}>
          <View style={styles.option}>
            <Text size={28} weight="black" isFixedSize>
              {options[name]}
            </Text>
            <Text size={12} weight="semiBold" color="textSecondary" isCentered>
              {t(`watch.setup.option.${name}`)}
            </Text>
          </View>
        </Stepper>
      ))}
      {discard && (
        <QuestionDialog
          question={t('watch.setup.discardQuestion')}
          answers={[{label: t('watch.setup.discard'), onTap: discard.confirm}]}
          onClose={viewModel.cancelDiscard}
        />
      )}
    </WatchList>
  );
}
