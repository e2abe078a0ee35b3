import { directionOf, letterRuns, sideOfDiff, type DiffPart } from '@sle/core';
import { Fragment, use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { describeDiff, withVisibleBlanks } from '../../lib/corrections/describe';
import { themed } from '../../lib/theme';
import { startSide } from '../../services/direction';
import { AppText } from '../ui';
import { InterfaceDirection } from '../ui/direction';

/** Keeps a word apart from its replacement, which Arabic would otherwise join to it. */
const THIN_SPACE = '\u2009';

/** A correction in line: removed text is struck through and added text underlined, so colour is not needed. */
export function DiffText({ diff }: { diff: readonly DiffPart[] }): ReactElement {
  const styles = useStyles();
  const around = use(InterfaceDirection);
  const writingDirection = directionOf(sideOfDiff(diff, 'corrected')) ?? around;
  return (
    <View accessible role="group" aria-label={describeDiff(diff)} testID="diff">
      <AppText aria-hidden style={{ writingDirection, textAlign: startSide(writingDirection, around) }}>
        {diff.map(({ op, text }, index) => (
          <Fragment key={index}>
            {op === 'added' && diff[index - 1]?.op === 'removed' && THIN_SPACE}
            {op === 'same' ? (
              text
            ) : (
              <Text testID={`diff-${op}`} style={styles[op]}>
                {letterRuns(diff, index).map((run, place) => (
                  <Text key={place} style={run.emphasised && styles.emphasised}>
                    {run.emphasised || run.text === text ? withVisibleBlanks(run.text) : run.text}
                  </Text>
                ))}
              </Text>
            )}
          </Fragment>
        ))}
      </AppText>
    </View>
  );
}

const useStyles = themed(({ tones: { red, green } }) =>
  StyleSheet.create({
    removed: { color: red.text, backgroundColor: red.tint, textDecorationLine: 'line-through' },
    added: { color: green.text, backgroundColor: green.tint, textDecorationLine: 'underline' },
    emphasised: { fontWeight: '800' },
  }),
);
