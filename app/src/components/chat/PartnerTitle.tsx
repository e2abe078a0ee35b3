import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePartnerTyping } from '../../hooks/chat/conversations';
import { size, space } from '../../lib/theme';
import { Avatar } from '../people/Avatar';
import { AppText, Row, Tappable, UserText } from '../ui';
import { MutedMark } from './MutedMark';

const BESIDE_TITLE = 176;
// A phone's header does not grow with the text.
const MAX_TEXT_SCALE = 1.1;

/** The chat's header, which leads to the partner's profile while they are within reach. */
export function PartnerTitle({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { id, partner, readOnly, muted } = conversation;
  const typing = usePartnerTyping(id);
  const name = partner?.displayName ?? t('common.deletedUser');
  return (
    <Tappable
      accessibilityHint={t('chat.viewProfile', { name })}
      disabled={!partner || readOnly}
      onPress={() => partner && navigation.navigate('Profile', { userId: partner.userId })}
      style={[styles.title, { maxWidth: Math.min(width, size.column) - BESIDE_TITLE }]}
    >
      <Avatar person={partner} size={38} />
      <View style={styles.words}>
        <Row gap="xs">
          <UserText
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.words}
          >
            {name}
          </UserText>
          {muted && partner && <MutedMark />}
        </Row>
        {(typing || partner?.online) && (
          <AppText maxFontSizeMultiplier={MAX_TEXT_SCALE} variant="caption" tone={typing ? 'brand' : 'green'}>
            {t(typing ? 'chat.typing' : 'chat.online')}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flexShrink: 1 },
});
