import { isTwoWayMatch, type Match, type MatchReasons } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { languageName } from '../../lib/languages';
import { themed, useTheme } from '../../lib/theme';
import { Avatar } from '../people/Avatar';
import { AppText, Card, Column, Icon, Pill, Row, UserText } from '../ui';
import { Activity } from './Activity';
import { LanguageLines } from './LanguageLines';
import { LocalTime } from './LocalTime';

function WhyMatched({ reasons }: { reasons: MatchReasons }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const count = reasons.sharedInterests.length;
  const phrases = [
    ...reasons.theySpeak.map((code) => t('discover.speaksLanguage', { language: languageName(code) })),
    ...reasons.theyLearn.map((code) => t('discover.learnsLanguage', { language: languageName(code) })),
    ...(count > 0 ? [t('discover.sharedInterests', { count })] : []),
  ];
  if (phrases.length === 0) return null;
  return (
    <Row style={styles.why}>
      <Icon name="sparkles" size={16} color={colors.brand} />
      <Column grow gap="none">
        {isTwoWayMatch(reasons) && (
          <AppText bold variant="small" tone="brand">
            {t('discover.twoWay')}
          </AppText>
        )}
        <AppText variant="small" tone="soft">
          {phrases.join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

export function MatchCard({
  match: { profile, reasons, chatting },
  onPress,
}: {
  match: Match;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card testID="match" onPress={onPress}>
      <Row style={styles.head}>
        <Avatar person={profile} />
        <Column grow gap="none">
          <UserText variant="heading" numberOfLines={1} style={styles.name}>
            {profile.displayName}
          </UserText>
          <Row wrap>
            <Activity profile={profile} />
            {chatting && <Pill tone="blue" icon="chatbubble" label={t('discover.chatting')} />}
            {profile.sample && <Pill tone="amber" label={t('discover.sample')} />}
          </Row>
        </Column>
      </Row>
      {profile.bio !== null && (
        <UserText variant="small" numberOfLines={2}>
          {profile.bio}
        </UserText>
      )}
      <LanguageLines languages={profile.languages} />
      <LocalTime profile={profile} />
      <WhyMatched reasons={reasons} />
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    head: { gap: 12 },
    name: { alignSelf: 'flex-start', maxWidth: '100%' },
    why: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
