import { interests, profileLimits } from '@sle/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ProfileForm } from '../../hooks/profile-form';
import { AppText, Card, Chip, FormInput, Row } from '../ui';

export function InterestFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { value: chosen, onChange } = useController({ control, name: 'interests' }).field;
  return (
    <>
      <Card icon="heart-outline" title={t('account.interests')}>
        <AppText variant="small" tone="soft">
          {t('account.interestsChosen', { chosen: chosen.length, max: profileLimits.interests })}
        </AppText>
        <Row wrap style={styles.chips}>
          {interests.map((interest) => {
            const selected = chosen.includes(interest);
            return (
              <Chip
                key={interest}
                label={t(`interests.${interest}`)}
                selected={selected}
                onPress={() =>
                  onChange(selected ? chosen.filter((other) => other !== interest) : [...chosen, interest])
                }
              />
            );
          })}
        </Row>
      </Card>
      <Card>
        <FormInput
          multiline
          control={control}
          name="bio"
          label={t('account.bio')}
          maxCharacters={profileLimits.bio}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
