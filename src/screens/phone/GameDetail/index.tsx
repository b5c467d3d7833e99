import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {FlatList, View} from 'react-native';
import {Card} from 'components/phone/Card';
import {IconButton} from 'components/phone/IconButton';
import {InfoRow} from 'components/phone/InfoRow';
import {LoadState} from 'components/phone/LoadState';
import {PhoneDialog} from 'components/phone/PhoneDialog';
import {SectionHeading} from 'components/phone/SectionHeading';
import {t} from 'i18n';
import {PhoneScreen} from 'screens/phone/PhoneScreen';
import type {PhoneScreenProps} from 'screens/phone/routes';
import {FoulCard} from './FoulCard';
import {GameSummary} from './GameSummary';
import {RenameDialog} from './RenameDialog';
import {styles} from './styles';
import {useGameDetailViewModel} from './useGameDetailViewModel';

export function GameDetail({route}: PhoneScreenProps<'GameDetail'>) {
  const viewModel = useGameDetailViewModel(route.params.gameId);
  const {game, fouls, foulsLoad, dialog, setDialog} = viewModel;
  if (game === undefined) {
    return null;
  }

  const emptyContent =
    fouls === undefined ? (
      <LoadState
        hasFailed={foulsLoad.hasFailed}
        failureMessage={t('common.foulsLoadFailed')}
        onRetry={foulsLoad.retry}
      />
    ) : (
      <Card>
        <InfoRow
          glyph={Mic}
          title={t('phone.detail.noFouls')}
          detail={t('phone.detail.noFoulsHint')}
        />
      </Card>
    );

  return (
    <PhoneScreen
      title={game.title}
      trailing={
        <>
          <IconButton
            label={t('phone.detail.rename')}
            glyph={Pencil}
            onPress={() => setDialog('rename')}
          />
          <IconButton
            label={t('common.deleteGame')}
            glyph={Trash}
            color="accentText"
            onPress={() => setDialog('delete')}
          />
        </>
      }>
      <FlatList
        data={fouls}
        initialNumToRender={5}
        keyboardShouldPersistTaps="handled"
        // A clipped note field would lose its focus as the keyboard opens.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <GameSummary game={game} />
            <SectionHeading>{t('phone.detail.fouls')}</SectionHeading>
          </View>
        }
        ListEmptyComponent={emptyContent}
        renderItem={({item}) => <FoulCard foul={item} gameTitle={game.title} />}
      />
      {dialog === 'rename' && (
        <RenameDialog
          title={game.title}
          onRename={viewModel.confirmRename}
          onCancel={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <PhoneDialog
          title={t('common.deleteGameQuestion')}
          message={t('phone.detail.deleteWarning', {
            title: game.title,
            count: game.foulCount,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={viewModel.confirmDelete}
          onCancel={() => setDialog(null)}
        />
      )}
    </PhoneScreen>
  );
}
