import { interests, learningLevels } from '@sle/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnProfile } from '../../hooks/account';
import type { MatchFilters } from '../../hooks/discover/filters';
import { AppText, Button, Chip, Column, Row, Sheet, SwitchRow } from '../ui';

interface AnyOfProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (value: Value) => string;
  chosen?: Value[];
  onChange: (chosen: Value[]) => void;
  /** Follows the last option. */
  children?: ReactNode;
}

function AnyOf<Value extends string>({
  label,
  options,
  labelOf,
  chosen = [],
  onChange,
  children,
}: AnyOfProps<Value>): ReactElement {
  const toggle = (value: Value): void =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <Column gap="xs">
      <AppText bold variant="small">
        {label}
      </AppText>
      <Row wrap gap="none" role="group" aria-label={label} style={styles.options}>
        {options.map((value) => (
          <Chip
            key={value}
            label={labelOf(value)}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
        {children}
      </Row>
    </Column>
  );
}

/** So few that the sheet's buttons are in view when it opens. */
const FIRST_INTERESTS = 10;

interface FilterSheetProps {
  filters: MatchFilters;
  onChange: (filters: MatchFilters) => void;
  onClose: () => void;
}

/** The filters that do not fit in the bar. Each change applies at once. */
export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const own = useOwnProfile().interests;
  // Fixed on opening, so that a chip does not move when it is pressed.
  const [ordered] = useState(() => [...new Set([...(filters.interests ?? []), ...own, ...interests])]);
  const [shown, setShown] = useState(Math.max(FIRST_INTERESTS, filters.interests?.length ?? 0));
  return (
    <Sheet title={t('discover.filters')} onClose={onClose}>
      <SwitchRow
        label={t('discover.learnsMine')}
        value={filters.learnsMine ?? false}
        onChange={(learnsMine) => onChange({ ...filters, learnsMine })}
      />
      <AnyOf
        label={t(filters.learnsMine ? 'discover.theirLevelInMine' : 'discover.theirLevel')}
        options={learningLevels}
        labelOf={(level) => t(`languages.levels.${level}`)}
        chosen={filters.levels}
        onChange={(levels) => onChange({ ...filters, levels })}
      />
      <AnyOf
        label={t('discover.anyInterest')}
        options={ordered.slice(0, shown)}
        labelOf={(interest) => t(`interests.${interest}`)}
        chosen={filters.interests}
        onChange={(chosen) => onChange({ ...filters, interests: chosen })}
      >
        {shown < ordered.length && (
          <Chip
            role="button"
            icon="chevron-down"
            label={t('discover.moreInterests')}
            onPress={() => setShown(ordered.length)}
          />
        )}
      </AnyOf>
      <Row>
        <Button
          variant="outline"
          label={t('discover.clearFilters')}
          style={styles.half}
          onPress={() => onChange({})}
        />
        <Button label={t('common.done')} style={styles.half} onPress={onClose} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { columnGap: 6 }, half: { flex: 1 } });
