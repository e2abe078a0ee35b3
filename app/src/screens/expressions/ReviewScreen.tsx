import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeSyncBanner } from '../../components/expressions/GradeSyncBanner';
import { ReviewRound } from '../../components/expressions/ReviewRound';
import { Choice, Loaded, Page } from '../../components/ui';
import { useReviewQueue } from '../../hooks/expressions/review';
import { languageName } from '../../lib/languages';
import type { ScreenProps } from '../../navigation/routes';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const [lang, setLang] = useState(route.params?.langCode);
  const query = useReviewQueue(lang);
  const languages = [...new Set([...(query.data?.dueLanguages ?? []), ...(lang ? [lang] : [])])];
  const languageChoice = languages.length > 1 && (
    <Choice
      key={lang}
      labelHidden
      label={t('languages.language')}
      options={[
        { value: undefined, label: t('common.all') },
        ...languages.map((code) => ({ value: code, label: languageName(code) })),
      ]}
      value={lang}
      onChange={setLang}
    />
  );
  return (
    <Page>
      <GradeSyncBanner />
      <Loaded query={query}>
        {(queue) => (
          <ReviewRound
            queue={queue}
            languageChoice={languageChoice}
            onSync={query.refetch}
            onLeave={() => navigation.goBack()}
          />
        )}
      </Loaded>
    </Page>
  );
}
