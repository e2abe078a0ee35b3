import type { Correction, Partner } from '@sle/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShownCorrection } from '../../lib/chat/timeline';
import { InlineCorrection } from '../corrections/InlineCorrection';
import { MakeCardButton } from '../corrections/MakeCardButton';
import { IconButton, Row } from '../ui';
import { DeliveryState } from './DeliveryState';
import { UnsentNotice } from './UnsentNotice';

interface BubbleCorrectionProps {
  correction: ShownCorrection;
  partner: Partner;
  onActions: (correction: Correction) => void;
}

/** A correction below the message that it corrects. */
export function BubbleCorrection({ correction, partner, onActions }: BubbleCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const { own, stored, unsent } = correction;

  return (
    <InlineCorrection
      correction={correction}
      title={own ? t('corrections.yours') : t('corrections.by', { name: partner.displayName })}
      aside={unsent && <DeliveryState state={unsent.state} />}
      style={styles.card}
    >
      {unsent && <UnsentNotice entry={unsent} />}
      {stored && !own && (
        <Row style={styles.actions}>
          <MakeCardButton correction={stored} authorLanguages={partner.languages} />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('corrections.actions')}
            onPress={() => onActions(stored)}
          />
        </Row>
      )}
    </InlineCorrection>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '86%', marginTop: 2 },
  actions: { justifyContent: 'space-between', marginTop: 2 },
});
