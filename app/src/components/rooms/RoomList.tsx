import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRooms } from '../../hooks/rooms/rooms';
import { space } from '../../lib/theme';
import { PagedCards } from '../lists/PagedCards';
import { Button, EmptyState } from '../ui';
import { RoomCard } from './RoomCard';

export function RoomList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRooms();
  return (
    <>
      <Button
        icon="add"
        label={t('rooms.create')}
        style={styles.create}
        onPress={() => navigation.navigate('CreateRoom')}
      />
      <PagedCards
        query={query}
        keyOf={({ id }) => id}
        renderCard={(room) => <RoomCard room={room} />}
        empty={
          <EmptyState
            icon="mic-outline"
            title={t('rooms.noRoomsTitle')}
            message={t('rooms.noRoomsMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ create: { marginHorizontal: space.md, marginTop: space.md } });
