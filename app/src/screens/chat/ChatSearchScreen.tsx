import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SearchResult } from '../../components/chat/SearchResult';
import { Banner, Column, EmptyState, Input, Skeleton, useBottomPadding } from '../../components/ui';
import { useSession } from '../../hooks/account';
import { useChatSearch } from '../../hooks/chat/search';
import { useThread } from '../../hooks/chat/thread';
import { space } from '../../lib/theme';
import type { ScreenProps } from '../../navigation/routes';

export function ChatSearchScreen({ route, navigation }: ScreenProps<'ChatSearch'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { userId } = useSession();
  const { conversationId } = route.params;
  const partnerName = useThread(conversationId).data?.conversation.partner?.displayName ?? '';
  const [typed, setTyped] = useState('');
  const { sought, tooLong, results, partial, retry, loadMore } = useChatSearch(conversationId, typed);

  const empty =
    sought === '' ? (
      <EmptyState icon="search" title={t('chat.search.hintTitle')} message={t('chat.search.hint')} />
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('chat.search.noneTitle')}
        message={t('chat.search.none')}
      />
    );

  return (
    <Column grow gap="none">
      <Column style={styles.top}>
        <Input
          autoFocus
          labelHidden
          icon="search"
          label={t('chat.search.label')}
          placeholder={t('chat.search.label')}
          returnKeyType="search"
          autoCorrect={false}
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
          error={tooLong ? t('chat.search.tooLong') : undefined}
        />
        {partial && (
          <Banner
            tone="amber"
            icon="cloud-offline-outline"
            message={t('chat.search.partial')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </Column>
      <FlatList
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResult
            message={item}
            sender={item.senderId === userId ? t('chat.search.you') : partnerName}
            sought={sought}
            onPress={() => navigation.popTo('Chat', { conversationId, sought: { seq: item.seq } })}
          />
        )}
        onEndReached={loadMore}
        ListEmptyComponent={results ? empty : <Skeleton />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.results, { paddingBottom }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.md },
  results: { gap: space.sm, paddingHorizontal: space.md },
});
