import { columnRoles, type ColumnRole, type ImportPreview } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, themed } from '../../lib/theme';
import { AppText, Card, Chip, Column, Row, UserText } from '../ui';
import { OptionSheet } from './OptionSheet';

const SHOWN_SAMPLES = 3;

interface ColumnsCardProps {
  columns: ImportPreview['columns'];
  roles: readonly ColumnRole[];
  onAssign: (column: number, role: ColumnRole) => void;
}

/** One column below the other, so that a wide table needs no sideways scrolling on a phone. */
export function ColumnsCard({ columns, roles, onAssign }: ColumnsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [editing, setEditing] = useState<number>();
  const nameOf = (index: number): string =>
    columns[index]?.name ?? t('transfer.preview.column', { number: index + 1 });
  const labelOf = (role: ColumnRole = 'unused'): string => t(`transfer.roles.${role}`);
  const unused = roles.flatMap((role, index) => (role === 'unused' ? [nameOf(index)] : []));
  return (
    <Card icon="grid-outline" title={t('transfer.preview.columns')}>
      {columns.map(({ samples }, index) => (
        <Column key={index} gap="none" style={styles.column}>
          <Row>
            <UserText bold numberOfLines={1} style={styles.name}>
              {nameOf(index)}
            </UserText>
            <Chip
              role="button"
              icon="chevron-down"
              label={labelOf(roles[index])}
              aria-label={t('transfer.preview.columnRole', {
                column: nameOf(index),
                role: labelOf(roles[index]),
              })}
              selected={roles[index] !== 'unused'}
              onPress={() => setEditing(index)}
            />
          </Row>
          {samples
            .filter(Boolean)
            .slice(0, roles[index] === 'unused' ? 1 : SHOWN_SAMPLES)
            .map((sample, row) => (
              <UserText key={row} variant="small" tone="soft" numberOfLines={1}>
                {sample}
              </UserText>
            ))}
        </Column>
      ))}
      {unused.length > 0 && (
        <AppText variant="small" tone="amber">
          {t('transfer.preview.unused', { columns: unused.join(t('transfer.preview.listSeparator')) })}
        </AppText>
      )}
      {editing !== undefined && (
        <OptionSheet
          title={t('transfer.preview.useAs', { column: nameOf(editing) })}
          options={columnRoles}
          labelOf={labelOf}
          value={roles[editing]}
          onPick={(role) => onAssign(editing, role)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    column: { paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.border },
    name: { flex: 1 },
  }),
);
