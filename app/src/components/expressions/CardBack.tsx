import type { Expression } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasOwnMeaning } from '../../lib/expressions/correction-card';
import { checkAnswer } from '../../lib/expressions/typed-answer';
import { space, themed } from '../../lib/theme';
import { DiffText } from '../corrections/DiffText';
import { UserText } from '../ui';
import { Captioned } from './Captioned';
import { MistakeDetails } from './MistakeDetails';

const VERDICT_TONES = { right: 'green', close: 'amber', different: 'red' } as const;
const LONG_MEANING = 80;

/** What flipping a card adds below its expression. `typed` is the user's answer, if they gave one. */
export function CardBack({ expression, typed }: { expression: Expression; typed: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, reading, meaning, example, correction } = expression;
  const verdict = typed.trim() === '' ? undefined : checkAnswer(expression, typed);
  return (
    <>
      {reading ? (
        <UserText center tone="soft">
          {reading}
        </UserText>
      ) : null}
      <View style={styles.rule} />
      {hasOwnMeaning(expression) && (
        <UserText center variant={meaning.length > LONG_MEANING ? 'body' : 'subtitle'} tone="brand">
          {meaning}
        </UserText>
      )}
      {example ? (
        <UserText center tone="soft">
          {example}
        </UserText>
      ) : null}
      {verdict && (
        <Captioned
          caption={t(`expressions.typing.verdicts.${verdict.match}`)}
          tone={VERDICT_TONES[verdict.match]}
        >
          {verdict.match === 'right' ? <UserText>{typed}</UserText> : <DiffText diff={verdict.diff} />}
        </Captioned>
      )}
      {correction && <MistakeDetails correction={correction} corrected={text} />}
    </>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    rule: {
      alignSelf: 'center',
      width: space.xxl,
      height: 2,
      marginVertical: space.xs,
      backgroundColor: colors.border,
    },
  }),
);
