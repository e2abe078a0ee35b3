import { grades, type Grade } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, NumberTile, Row } from '../ui';
import { GRADE_TONES } from './GradeButtons';

export function RoundSummary({ given }: { given: readonly Grade[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card icon="stats-chart-outline" title={t('expressions.review.reviewed', { count: given.length })}>
      <Row>
        {grades.map((grade) => (
          <NumberTile
            key={grade}
            tone={GRADE_TONES[grade]}
            label={t(`expressions.review.grades.${grade}`)}
            value={given.filter((other) => other === grade).length}
          />
        ))}
      </Row>
    </Card>
  );
}
