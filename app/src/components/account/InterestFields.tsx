import { interests, profileLimits } from '@sle/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { interestIcons } from '../../constants/interest-icons';
import type { ProfileForm } from '../../hooks/profile-form';
import { radius, size, space, themed, useTheme } from '../../lib/theme';
import { AppText, Card, FormInput, Icon, Row, Tappable } from '../ui';

export function InterestFields({ control }: Pick<ProfileForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { value: chosen, onChange } = useController({ control, name: 'interests' }).field;
  return (
    <>
      <Card>
        <FormInput
          multiline
          control={control}
          name="bio"
          label={t('account.bio')}
          maxCharacters={profileLimits.bio}
        />
      </Card>
      <AppText center variant="small" tone="soft">
        {t('account.interestsChosen', { chosen: chosen.length, max: profileLimits.interests })}
      </AppText>
      <Row wrap role="group" aria-label={t('account.interests')} style={styles.tiles}>
        {interests.map((interest) => {
          const selected = chosen.includes(interest);
          return (
            <Tappable
              key={interest}
              role="checkbox"
              aria-checked={selected}
              style={[styles.tile, selected && styles.selected]}
              onPress={() =>
                onChange(selected ? chosen.filter((other) => other !== interest) : [...chosen, interest])
              }
            >
              <Icon name={selected ? 'checkmark-circle' : interestIcons[interest]} color={colors.brand} />
              <AppText bold variant="small" tone={selected ? 'brand' : undefined} style={styles.label}>
                {t(`interests.${interest}`)}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = themed(({ colors, tones }) =>
  StyleSheet.create({
    tiles: { justifyContent: 'space-between' },
    tile: {
      // Two to a row, unless a label needs the whole of one.
      minWidth: '48.5%',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: size.input,
      paddingHorizontal: space.sm,
      borderRadius: radius.md,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
    label: { flexShrink: 1 },
  }),
);
