import { legacyEncodings, type LegacyEncoding } from '@sle/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';
import { OptionSheet } from './OptionSheet';

interface EncodingRowProps {
  value: LegacyEncoding | undefined;
  onChange: (encoding: LegacyEncoding) => void;
}

export function EncodingRow({ value, onChange }: EncodingRowProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const nameOf = (encoding: LegacyEncoding): string => t(`transfer.encodings.${encoding}`);
  return (
    <>
      <ListRow
        label={t('transfer.preview.encoding')}
        detail={value ? nameOf(value) : t('transfer.preview.encodingUnknown')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('transfer.preview.encoding')}
          options={legacyEncodings}
          labelOf={nameOf}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
