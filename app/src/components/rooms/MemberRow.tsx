import type { ShownRoomMember } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { statusOf } from '../../lib/rooms/members';
import { size } from '../../lib/theme';
import { Avatar } from '../people/Avatar';
import { AppText, Column, Tappable, UserText } from '../ui';

interface MemberRowProps {
  member: ShownRoomMember;
  /** Left out for the viewer's own row. */
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const Frame = onPress ? Tappable : View;
  const status = statusOf(member);
  return (
    <Frame style={styles.row} {...(onPress && { onPress })}>
      <Avatar person={member} size={36} />
      <Column grow gap="none" style={styles.text}>
        <UserText numberOfLines={1}>
          {onPress ? member.displayName : t('rooms.you', { name: member.displayName })}
        </UserText>
        {status !== 'listener' && (
          <AppText variant="caption" tone="soft">
            {t(`rooms.status.${status}`)}
          </AppText>
        )}
      </Column>
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: size.target },
  text: { alignItems: 'flex-start' },
});
