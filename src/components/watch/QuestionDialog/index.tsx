import {View} from 'react-native';
import {PillButton} from 'components/watch/PillButton';
import {WatchDialog} from 'components/watch/WatchDialog';
import {WatchMessage} from 'components/watch/WatchMessage';
import {t} from 'i18n';
import {createStyleHook} from 'theme';

interface Answer {
  label: string;
  onTap(atMs: number): void;
}

interface Props {
  question: string;
  detail?: string;
  /** The first is the primary answer. */
  answers: Answer[];
  /** Called on Cancel, and before any answer. */
  onClose(): void;
}

export function QuestionDialog({question, detail, answers, onClose}: Props) {
  const styles = useStyles();
  return (
    <WatchDialog onDismiss={onClose}>
      <WatchMessage title={question} detail={detail}>
        <View style={styles.answers}>
          {answers.map(({label, onTap}, index) => (
            <PillButton
              key={label}
              label={label}
              size={14}
              variant={index === 0 ? 'primary' : 'secondary'}
              style={styles.answer}
              onTap={atMs => {
                onClose();
                onTap(atMs);
              }}
            />
          ))}
        </View>
        <PillButton
          label={t('common.cancel')}
          size={14}
          variant="plain"
          color="textSecondary"
          style={styles.cancel}
          onTap={onClose}
        />
      </WatchMessage>
    </WatchDialog>
  );
}

const useStyles = createStyleHook(({scale, fontScale}) => ({
  answers: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: scale(4),
  },
  answer: {flexGrow: 1, flexBasis: scale(80) * fontScale, maxWidth: scale(136)},
  cancel: {width: scale(88)},
}));
