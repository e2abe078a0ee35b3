import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpressionForm } from '../../components/expressions/ExpressionForm';
import { Loaded, Page } from '../../components/ui';
import { useExpression } from '../../hooks/expressions/expressions';
import type { ScreenProps } from '../../navigation/routes';

function SavedExpressionForm({ id }: { id: string }): ReactElement {
  const query = useExpression(id);
  if (query.data) return <ExpressionForm expression={query.data} />;
  return (
    <Page>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}

export function ExpressionEditorScreen({ navigation, route }: ScreenProps<'ExpressionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { expressionId, seed } = route.params ?? {};
  useLayoutEffect(() => {
    if (expressionId) navigation.setOptions({ title: t('expressions.editor.editTitle') });
  }, [expressionId, navigation, t]);
  return expressionId ? <SavedExpressionForm id={expressionId} /> : <ExpressionForm seed={seed} />;
}
