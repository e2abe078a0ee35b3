import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ExpressionCard } from '../../components/expressions/ExpressionCard';
import { GradeSyncBanner } from '../../components/expressions/GradeSyncBanner';
import { LanguageFilter } from '../../components/expressions/LanguageFilter';
import { ListHeader } from '../../components/expressions/ListHeader';
import {
  Banner,
  Column,
  EmptyState,
  IconButton,
  Input,
  Loaded,
  Row,
  useBottomPadding,
  usePullToRefresh,
} from '../../components/ui';
import { useExpressions } from '../../hooks/expressions/expressions';
import { space } from '../../lib/theme';
import type { ScreenProps } from '../../navigation/routes';

export function ExpressionsScreen({ navigation }: ScreenProps<'Expressions'>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [lang, setLang] = useState<string>();
  const query = useExpressions(typed, lang);
  const pull = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomPadding();

  useLayoutEffect(() => {
    const open = (): void => navigation.navigate('Transfer');
    navigation.setOptions({
      headerRight: () => <IconButton icon="download-outline" label={t('transfer.title')} onPress={open} />,
    });
  }, [navigation, t]);

  const empty =
    typed.trim() || lang ? (
      <EmptyState
        icon="search"
        title={t('expressions.noMatchTitle')}
        message={t('expressions.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon="bookmarks-outline"
        title={t('expressions.emptyTitle')}
        message={t('expressions.emptyMessage')}
        action={{ label: t('expressions.emptyAction'), onPress: () => navigation.navigate('Transfer') }}
      />
    );

  return (
    <Column grow>
      <Column style={styles.filters}>
        <Row>
          <Column grow>
            <Input
              labelHidden
              icon="search"
              label={t('expressions.search')}
              placeholder={t('expressions.search')}
              returnKeyType="search"
              autoCapitalize="none"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
          </Column>
          <IconButton
            variant="primary"
            icon="add"
            label={t('expressions.add')}
            onPress={() => navigation.navigate('ExpressionEditor')}
          />
        </Row>
        <LanguageFilter value={lang} onChange={setLang} />
        <GradeSyncBanner />
        {query.isPartial && (
          <Banner
            icon="cloud-offline-outline"
            message={t('expressions.partial')}
            action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
          />
        )}
      </Column>
      <FlatList
        {...pull}
        data={query.data}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
        ListHeaderComponent={typed.trim() ? null : <ListHeader lang={lang} />}
        onEndReached={query.loadMore}
        renderItem={({ item }) => <ExpressionCard expression={item} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.md, paddingTop: space.md },
  list: { paddingHorizontal: space.md },
});
