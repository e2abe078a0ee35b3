import { languagesOfKind, type ProfileLanguage } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LanguagePill } from '../languages/LanguagePill';
import { AppText, Column, Row } from '../ui';

const KINDS = ['speaks', 'learning'] as const;

/** What someone speaks and what they are learning, with levels. */
export function LanguageLines({ languages }: { languages: readonly ProfileLanguage[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      {KINDS.map((kind) => (
        <Row key={kind} style={styles.line}>
          <AppText variant="small" tone="soft" style={styles.label}>
            {t(`discover.${kind}`)}
          </AppText>
          <Row wrap grow gap="xs">
            {languagesOfKind(languages, kind).map((language) => (
              <LanguagePill key={language.langCode} language={language} />
            ))}
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  label: { minWidth: 64, paddingTop: 2 },
});
