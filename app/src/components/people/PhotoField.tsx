import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../hooks/account';
import { useOwnPhoto } from '../../hooks/discover/photo';
import { AppText, Button, Column, ErrorBanner, Row } from '../ui';
import { Avatar } from './Avatar';

export function PhotoField(): ReactElement {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  const { choose, remove, busy, error } = useOwnPhoto();
  const hasPhoto = profile.avatarUrl !== null;
  return (
    <>
      <Row gap="md">
        <Avatar person={profile} size={80} />
        <Column grow gap="xs">
          <Button
            variant="tinted"
            size="small"
            icon="image-outline"
            label={t(hasPhoto ? 'discover.changePhoto' : 'discover.addPhoto')}
            busy={busy}
            onPress={choose}
          />
          {hasPhoto && (
            <Button
              variant="ghost"
              size="small"
              label={t('discover.removePhoto')}
              disabled={busy}
              onPress={remove}
            />
          )}
        </Column>
      </Row>
      <AppText variant="small" tone="soft">
        {t('discover.photoHint')}
      </AppText>
      <ErrorBanner error={error} />
    </>
  );
}
