import type { ReactElement } from 'react';
import { AboutCard } from '../../components/account/AboutCard';
import { AccountCard } from '../../components/account/AccountCard';
import { DailyGoalCard } from '../../components/account/DailyGoalCard';
import { DataCard } from '../../components/account/DataCard';
import { PrivacyCard } from '../../components/account/PrivacyCard';
import { ProfileCard } from '../../components/account/ProfileCard';
import { InterfaceLanguageCard } from '../../components/languages/InterfaceLanguageCard';
import { NotificationsCard } from '../../components/notifications/NotificationsCard';
import { ModerationCard } from '../../components/safety/ModerationCard';
import { TestingNote } from '../../components/safety/TestingNote';
import { Page } from '../../components/ui';

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <TestingNote />
      <ModerationCard />
      <ProfileCard />
      <DailyGoalCard />
      <NotificationsCard />
      <InterfaceLanguageCard />
      <PrivacyCard />
      <AboutCard />
      <AccountCard />
      <DataCard />
    </Page>
  );
}
