import { directionOf, type Message } from '@sle/core';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { snippetOf } from '../../lib/chat/search';
import { formatDay } from '../../lib/dates';
import { space, themed } from '../../lib/theme';
import { AppText, Card, Row, UserText } from '../ui';

interface SearchResultProps {
  message: Message;
  sender: string;
  sought: string;
  onPress: () => void;
}

export function SearchResult({
  message: { text, createdAt },
  sender,
  sought,
  onPress,
}: SearchResultProps): ReactElement {
  const styles = useStyles();
  const { before, match, after } = snippetOf(text, sought);
  return (
    <Card testID="search-result" onPress={onPress} style={styles.card}>
      <Row>
        <UserText bold variant="small" numberOfLines={1} style={styles.sender}>
          {sender}
        </UserText>
        <AppText variant="caption" tone="soft">
          {formatDay(createdAt)}
        </AppText>
      </Row>
      <AppText numberOfLines={2} style={{ writingDirection: directionOf(text) }}>
        {before}
        <Text style={styles.match}>{match}</Text>
        {after}
      </AppText>
    </Card>
  );
}

const useStyles = themed(({ tones: { amber } }) =>
  StyleSheet.create({
    card: { gap: space.xs, padding: 12 },
    sender: { flex: 1 },
    match: { fontWeight: '700', color: amber.text, backgroundColor: amber.tint },
  }),
);
