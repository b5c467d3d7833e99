import type {ReactElement} from 'react';
import {FlatList, type ListRenderItem} from 'react-native';
import {ScrollFrame} from 'components/watch/ScrollFrame';
import type {Foul} from 'domain/foul';
import {FoulButton} from './FoulButton';
import {useStyles} from './styles';

interface Props {
  fouls: Foul[] | undefined;
  canPlay(): boolean;
  header: ReactElement;
  /** Scrolls with the list, after the fouls. */
  actions: ReactElement;
  footer: ReactElement;
}

export function FoulList({fouls, canPlay, header, actions, footer}: Props) {
  const styles = useStyles();
  const renderFoul: ListRenderItem<Foul> = ({item}) => (
    <FoulButton foul={item} canPlay={canPlay} />
  );

  return (
    <ScrollFrame footer={footer}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={fouls}
          renderItem={renderFoul}
          initialNumToRender={12}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.section}
          ListFooterComponent={actions}
          ListFooterComponentStyle={styles.section}
        />
      )}
    </ScrollFrame>
  );
}
