import { languagesOfKind } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Choice, ListRow, Page } from '../../components/ui';
import { EntryComposer } from '../../components/writing/EntryComposer';
import { UnsentCorrections } from '../../components/writing/UnsentCorrections';
import { useOwnProfile } from '../../hooks/account';
import { useWritingStatus } from '../../hooks/writing/prompt';
import { languageName } from '../../lib/languages';
import type { ScreenProps } from '../../navigation/routes';

export function WritingScreen({ route, navigation }: ScreenProps<'Writing'>): ReactElement {
  const { t } = useTranslation();
  const learning = languagesOfKind(useOwnProfile().languages, 'learning').map(({ langCode }) => langCode);
  const langCode = learning.find((code) => code === route.params?.langCode) ?? learning[0];
  const { unreadCorrections = 0, toCorrect = 0 } = useWritingStatus() ?? {};
  return (
    <Page>
      {learning.length > 1 && (
        <Choice
          labelHidden
          label={t('languages.language')}
          options={learning.map((value) => ({ value, label: languageName(value) }))}
          value={langCode}
          onChange={(chosen) => navigation.setParams({ langCode: chosen })}
        />
      )}
      {langCode !== undefined && <EntryComposer key={langCode} langCode={langCode} />}
      <Card>
        <ListRow
          icon="time-outline"
          label={t('writing.history')}
          detail={unreadCorrections > 0 ? t('writing.unread', { count: unreadCorrections }) : undefined}
          onPress={() => navigation.navigate('WritingHistory')}
        />
        <ListRow
          icon="people-outline"
          label={t('writing.partners')}
          detail={toCorrect > 0 ? t('writing.toCorrect', { count: toCorrect }) : undefined}
          onPress={() => navigation.navigate('PartnerWriting')}
        />
      </Card>
      <UnsentCorrections />
    </Page>
  );
}
