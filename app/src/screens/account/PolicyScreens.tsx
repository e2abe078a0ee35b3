import type { ReactElement } from 'react';
import { PolicyPage } from '../../components/account/PolicyPage';

export const PrivacyScreen = (): ReactElement => <PolicyPage name="privacy" />;
export const RulesScreen = (): ReactElement => <PolicyPage name="rules" />;
